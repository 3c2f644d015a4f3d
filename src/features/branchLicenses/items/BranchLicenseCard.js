import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import LicenseStatusChip from '../../../components/LicenseStatusChip';
import WaitingNotice from '../../../components/WaitingNotice';
import Card from '../../../controls/Card';
import CardHeader from '../../../controls/CardHeader';
import Divider from '../../../controls/Divider';
import IconText from '../../../controls/IconText';
import { describeExpiry, isLicenseExpired } from '../../../core/licenses';
import { BRANCH_SCOPE, isPending } from '../../../core/outboxRules';
import useReferenceRecord from '../../../hooks/useReferenceRecord';
import { selectScopeEntries } from '../../../store/outboxSelectors';
import { SPACING } from '../../../themes/tokens';
import { joinDetails } from '../../../utils/text';

const BranchLicenseCard = ({ license, today, onPress }) => {
  const holder = useReferenceRecord('users', license.holderId);
  const isWaiting = useSelector(state =>
    selectScopeEntries(state, BRANCH_SCOPE).some(
      entry => isPending(entry) && entry.mutation.recordId === license.id,
    ),
  );

  return (
    <Card onPress={onPress}>
      <CardHeader
        icon="card-account-details-outline"
        tone={isLicenseExpired(license, today) ? 'neutral' : 'primary'}
        title={license.type}
        subtitle={license.number}
        chip={<LicenseStatusChip license={license} today={today} />}
      />
      <Divider />
      <View style={styles.details}>
        <IconText icon="account-outline">
          {joinDetails([holder.displayName, !holder.isActive && 'Deactivated'])}
        </IconText>
        <IconText icon="calendar-outline">
          {describeExpiry(license, today)}
        </IconText>
      </View>
      {isWaiting && <WaitingNotice />}
    </Card>
  );
};

const styles = StyleSheet.create({
  details: { gap: SPACING.xs },
});

export default BranchLicenseCard;
