import { useSelector } from 'react-redux';
import Button from '../../../controls/Button';
import EmptyState from '../../../controls/EmptyState';
import ErrorState from '../../../controls/ErrorState';
import SkeletonList from '../../../controls/SkeletonList';
import { listHeldLicenses } from '../../../core/assignment';
import useOwnOpenWorkOrders from '../../../hooks/useOwnOpenWorkOrders';
import useReferenceData from '../../../hooks/useReferenceData';
import useSyncNow from '../../../hooks/useSyncNow';
import useToday from '../../../hooks/useToday';
import useUser from '../../../hooks/useUser';
import LicenseCard from '../items/LicenseCard';

const LicenseList = ({ onOpen }) => {
  const user = useUser();
  const today = useToday();
  const { branch, licenses } = useReferenceData();
  const workOrders = useOwnOpenWorkOrders();
  const errorCode = useSelector(state => state.sync.errorCode);
  const [syncNow, isSyncing] = useSyncNow();

  if (!branch && errorCode) {
    return (
      <ErrorState
        title="Your licenses could not be loaded"
        error={{ code: errorCode }}
        isRetrying={isSyncing}
        onRetry={syncNow}
      />
    );
  }
  if (!branch) {
    return <SkeletonList cardCount={2} />;
  }

  const ownLicenses = listHeldLicenses(licenses, user.id);
  if (ownLicenses.length === 0) {
    const hint =
      user.role === 'coordinator'
        ? 'You need a license only to carry out orders yourself.'
        : 'Your work orders appear here once you have a license.';
    return (
      <EmptyState
        icon="card-account-details-outline"
        title="No licenses assigned — contact your branch."
        hint={hint}
      >
        <Button
          variant="outline"
          icon="refresh"
          label="Check again"
          isBusy={isSyncing}
          onPress={syncNow}
        />
      </EmptyState>
    );
  }
  return ownLicenses.map(license => (
    <LicenseCard
      key={license.id}
      license={license}
      today={today}
      openOrderCount={
        workOrders.filter(workOrder => workOrder.licenseId === license.id)
          .length
      }
      onOpen={() => onOpen(license.id)}
    />
  ));
};

export default LicenseList;
