import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import AppText from '../../../controls/AppText';
import Card from '../../../controls/Card';
import Divider from '../../../controls/Divider';
import IconText from '../../../controls/IconText';
import { ROLES } from '../../../core/users';
import { RADII, SIZES, SPACING } from '../../../themes/tokens';
import { formatDate } from '../../../utils/dates';
import { getInitials } from '../../../utils/text';

const UserCard = ({ user, branch }) => {
  const styles = useStyles();
  const role = ROLES[user.role].label;

  return (
    <Card>
      <View style={styles.header}>
        <View aria-hidden style={styles.avatar}>
          <AppText
            variant="sheetTitle"
            color="primary"
            allowFontScaling={false}
          >
            {getInitials(user.displayName)}
          </AppText>
        </View>
        <View style={styles.titles}>
          <AppText variant="sheetTitle">{user.displayName}</AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
          >{`${role} since ${formatDate(user.createdAt)}`}</AppText>
        </View>
      </View>
      <Divider />
      <IconText icon="email-outline">{user.email}</IconText>
      {branch && (
        <IconText icon="office-building-outline">{branch.name}</IconText>
      )}
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: SIZES.header,
    height: SIZES.header,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.primaryTint,
  },
  titles: { flex: 1 },
}));

export default UserCard;
