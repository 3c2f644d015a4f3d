import {
  deactivateUser,
  reactivateUser,
  resendInvitation,
} from '../../../api/teamApi';
import ConnectionRequiredBanner from '../../../components/ConnectionRequiredBanner';
import Button from '../../../controls/Button';
import Icon from '../../../controls/Icon';
import IconText from '../../../controls/IconText';
import ListRow from '../../../controls/ListRow';
import RowGroup from '../../../controls/RowGroup';
import Sheet from '../../../controls/Sheet';
import useAction from '../../../hooks/useAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useReferenceData from '../../../hooks/useReferenceData';
import useSession from '../../../hooks/useSession';
import useUser from '../../../hooks/useUser';
import { showSuccessToast } from '../../../utils/toasts';

const OWN_WARNING =
  'You will lose access until another coordinator reactivates you. Work still on this phone cannot be sent until then.';
const MEMBER_WARNING =
  'They are signed out. Work still on their phone cannot arrive until you reactivate them. Their open orders stay with them until you reassign them.';

const MemberSheet = ({ member, onNavigate, onClose }) => {
  const { api, sync } = useSession();
  const { users } = useReferenceData();
  const isCurrentUser = useUser().id === member.id;
  const requestConfirmation = useConfirmation();
  const { id, displayName, isActive } = member;
  const hasOtherCoordinator = users.some(
    user => user.id !== id && user.isActive && user.role === 'coordinator',
  );

  const sendCommand = async (command, successMessage) => {
    await command(api, id);
    sync.requestSync();
    showSuccessToast(successMessage);
    onClose();
  };
  const [handleResend, isResending] = useAction(() =>
    sendCommand(resendInvitation, 'Invitation sent again'),
  );
  const [handleReactivate, isReactivating] = useAction(() =>
    sendCommand(reactivateUser, `${displayName} is reactivated`),
  );
  const [handleDeactivate, isDeactivating] = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Deactivate ${displayName}?`,
      message: isCurrentUser ? OWN_WARNING : MEMBER_WARNING,
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendCommand(deactivateUser, `${displayName} is deactivated`);
    }
  });
  const openRoute = (routeName, params) => {
    onClose();
    onNavigate(routeName, params);
  };

  return (
    <Sheet title={displayName} subtitle={member.email} onClose={onClose}>
      <RowGroup>
        <ListRow
          leading={<Icon name="clipboard-text-outline" />}
          title="Open orders"
          onPress={() => openRoute('Orders', { assigneeId: id })}
        />
        {isActive && (
          <ListRow
            leading={<Icon name="card-plus-outline" />}
            title="Add a license"
            onPress={() => openRoute('LicenseForm', { holderId: id })}
          />
        )}
      </RowGroup>
      <ConnectionRequiredBanner message="Changes to the team need a connection." />
      {isActive && !isCurrentUser && (
        <Button
          variant="outline"
          icon="email-fast-outline"
          label="Send invitation again"
          isBusy={isResending}
          onPress={handleResend}
        />
      )}
      {isActive && hasOtherCoordinator && (
        <Button
          variant="danger"
          icon="account-off-outline"
          label="Deactivate"
          isBusy={isDeactivating}
          onPress={handleDeactivate}
        />
      )}
      {!hasOtherCoordinator && (
        <IconText icon="information-outline">
          The last coordinator cannot be deactivated.
        </IconText>
      )}
      {!isActive && (
        <Button
          icon="account-check-outline"
          label="Reactivate"
          isBusy={isReactivating}
          onPress={handleReactivate}
        />
      )}
    </Sheet>
  );
};

export default MemberSheet;
