import ConnectionRequiredBanner from '../../../components/ConnectionRequiredBanner';
import Button from '../../../controls/Button';
import IconBadge from '../../../controls/IconBadge';
import ListRow from '../../../controls/ListRow';
import RowGroup from '../../../controls/RowGroup';
import Sheet from '../../../controls/Sheet';
import useAction from '../../../hooks/useAction';
import { formatCount } from '../../../utils/text';

const DeletionRequestSheet = ({ retentionYears, onConfirm, onClose }) => {
  const retentionPeriod = formatCount(retentionYears, 'year');
  const [handleConfirm, isSending] = useAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Sheet
      title="Delete your data?"
      subtitle="A coordinator removes it for good."
      footer={
        <>
          <ConnectionRequiredBanner />
          <Button
            variant="danger"
            label="Send deletion request"
            isBusy={isSending}
            onPress={handleConfirm}
          />
        </>
      }
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          leading={<IconBadge icon="account-remove-outline" tone="danger" />}
          title="What is removed"
          subtitle="Your name, e-mail address, password and license numbers. You can no longer sign in, or send work that is still on this phone."
        />
        <ListRow
          leading={<IconBadge icon="archive-outline" tone="neutral" />}
          title="What stays"
          subtitle="Site photos, readings and findings are your branch’s records. They stay without your name."
        />
        <ListRow
          leading={<IconBadge icon="scale-balance" tone="neutral" />}
          title={`What stays for ${retentionPeriod}`}
          subtitle="Your name and license number on the records of products that you applied, which your branch must keep."
        />
      </RowGroup>
    </Sheet>
  );
};

export default DeletionRequestSheet;
