import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import LicenseStatusChip from '../../../components/LicenseStatusChip';
import AppText from '../../../controls/AppText';
import Card from '../../../controls/Card';
import CardHeader from '../../../controls/CardHeader';
import Icon from '../../../controls/Icon';
import Touchable from '../../../controls/Touchable';
import { isLicenseExpired } from '../../../core/licenses';
import { SIZES, SPACING } from '../../../themes/tokens';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';

const LinkLabel = ({ children }) => {
  const styles = useStyles();

  return (
    <>
      <AppText variant="labelStrong" color="primary" style={styles.linkLabel}>
        {children}
      </AppText>
      <Icon name="chevron-right" color="primary" size={SIZES.iconMedium} />
    </>
  );
};

/** An expired license cannot be chosen. Its separate link opens its orders read-only. */
const LicenseCard = ({ license, today, openOrderCount, onOpen }) => {
  const styles = useStyles();
  const expiryDate = formatDate(license.expiresAt);
  const headerProps = {
    title: license.type,
    subtitle: license.number,
    chip: <LicenseStatusChip license={license} today={today} />,
  };

  if (isLicenseExpired(license, today)) {
    return (
      <Card style={[styles.card, styles.expiredCard]}>
        <Touchable disabled style={styles.header}>
          <CardHeader
            icon="lock-outline"
            tone="neutral"
            titleColor="textSecondary"
            {...headerProps}
          />
        </Touchable>
        <View style={styles.footer}>
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.expiry}
          >
            Expired {expiryDate}
          </AppText>
          <Touchable style={styles.link} onPress={onOpen}>
            <LinkLabel>View orders</LinkLabel>
          </Touchable>
        </View>
      </Card>
    );
  }
  return (
    <Card style={styles.card} onPress={onOpen}>
      <CardHeader icon="card-account-details-outline" {...headerProps} />
      <View style={styles.footer}>
        <AppText
          variant="secondary"
          color="textSecondary"
          style={styles.expiry}
        >
          Expires {expiryDate}
        </AppText>
        <View style={styles.link}>
          <LinkLabel>{formatCount(openOrderCount, 'open order')}</LinkLabel>
        </View>
      </View>
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingBottom: SPACING.xs },
  expiredCard: { backgroundColor: colors.background },
  header: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  expiry: { flex: 1, paddingVertical: SPACING.sm },
  linkLabel: { flexShrink: 1, textAlign: 'right' },
  link: {
    maxWidth: '50%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
}));

export default LicenseCard;
