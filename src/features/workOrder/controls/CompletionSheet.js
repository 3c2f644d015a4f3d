import Banner from '../../../controls/Banner';
import Button from '../../../controls/Button';
import Icon from '../../../controls/Icon';
import ListRow from '../../../controls/ListRow';
import RowGroup from '../../../controls/RowGroup';
import Sheet from '../../../controls/Sheet';
import { formatCount } from '../../../utils/text';

const CompletionSheet = ({
  steps,
  hasOpenRun,
  exposureWarning,
  isCompleting,
  onOpenScreen,
  onComplete,
  onClose,
}) => {
  const missingSteps = steps.filter(step => !step.isDone);
  const doneSteps = steps.filter(step => step.isDone);
  const isReady = missingSteps.length === 0;

  return (
    <Sheet
      title={
        isReady
          ? 'Ready to complete'
          : `${formatCount(
              missingSteps.length,
              'thing is',
              'things are',
            )} missing`
      }
      subtitle={
        isReady
          ? 'Afterwards only your branch can change it.'
          : 'Tap one to finish it, then complete the order.'
      }
      footer={
        isReady ? (
          <Button
            icon="check"
            label="Complete order"
            isBusy={isCompleting}
            onPress={onComplete}
          />
        ) : (
          <Button variant="outline" label="Keep working" onPress={onClose} />
        )
      }
      onClose={onClose}
    >
      {hasOpenRun && (
        <Banner
          isInline
          tone="warning"
          icon="alert-outline"
          message="A treatment is still open. Completing the order does not stop the unit or record its end."
          actionLabel="View"
          onAction={() => onOpenScreen('Devices')}
        />
      )}
      {exposureWarning && (
        <Banner
          isInline
          tone="warning"
          icon="alert-outline"
          message={exposureWarning}
          actionLabel="View"
          onAction={() => onOpenScreen('TreatmentRecord')}
        />
      )}
      <RowGroup>
        {missingSteps.map(step => (
          <ListRow
            key={step.title}
            leading={<Icon name="alert-circle-outline" color="warning" />}
            title={step.title}
            subtitle={step.detail}
            onPress={() => onOpenScreen(step.screen)}
          />
        ))}
        {doneSteps.map(step => (
          <ListRow
            key={step.title}
            leading={<Icon name="check-circle" color="success" />}
            title={step.title}
            subtitle={step.detail}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default CompletionSheet;
