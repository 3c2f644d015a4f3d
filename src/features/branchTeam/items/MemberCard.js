import { StyleSheet, View } from 'react-native';
import Card from '../../../controls/Card';
import CardHeader from '../../../controls/CardHeader';
import Divider from '../../../controls/Divider';
import IconText from '../../../controls/IconText';
import StatusChip from '../../../controls/StatusChip';
import { ROLES } from '../../../core/users';
import useNow from '../../../hooks/useNow';
import useUser from '../../../hooks/useUser';
import { SPACING } from '../../../themes/tokens';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const MemberStatusChip = ({ member: { isActive, lastSyncedAt } }) => {
  if (!isActive) {
    return <StatusChip tone="neutral" icon="cancel" label="Deactivated" />;
  }
  if (lastSyncedAt === null) {
    return <StatusChip tone="warning" icon="email-outline" label="Invited" />;
  }
  return lastSyncedAt ? (
    <StatusChip tone="success" icon="check" label="Active" />
  ) : null;
};

/** `member.lastSyncedAt` is undefined while the team comes from the phone's reference data. */
const MemberCard = ({ member, onPress }) => {
  const nowMs = useNow();
  const isCurrentUser = useUser().id === member.id;
  const { displayName, role, email, isActive, lastSyncedAt } = member;

  return (
    <Card onPress={onPress}>
      <CardHeader
        icon={
          role === 'coordinator'
            ? 'account-tie-outline'
            : 'account-hard-hat-outline'
        }
        tone={isActive ? 'primary' : 'neutral'}
        title={displayName}
        subtitle={joinDetails([ROLES[role].label, isCurrentUser && 'You'])}
        chip={<MemberStatusChip member={member} />}
      />
      <Divider />
      <View style={styles.details}>
        <IconText icon="email-outline">{email}</IconText>
        {lastSyncedAt !== undefined && (
          <IconText icon="sync">
            {lastSyncedAt
              ? `Last sync: ${formatDateTime(lastSyncedAt, nowMs)}`
              : 'Has not signed in yet'}
          </IconText>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({ details: { gap: SPACING.xs } });

export default MemberCard;
