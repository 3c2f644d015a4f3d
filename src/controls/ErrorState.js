import { getErrorMessage } from '../core/errorMessages';
import Button from './Button';
import EmptyState from './EmptyState';

const ErrorState = ({ title, error, isRetrying, onRetry }) => (
  <EmptyState
    icon="cloud-alert-outline"
    tone="warning"
    title={title}
    hint={getErrorMessage(error)}
  >
    <Button
      variant="outline"
      icon="refresh"
      label="Retry"
      isBusy={isRetrying}
      onPress={() => onRetry()}
    />
  </EmptyState>
);

export default ErrorState;
