import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../themes/tokens';

/** The rounded header of a top-level screen: a row of `leading` and `trailing`, then `children`. */
const HomeHeader = ({ leading, trailing, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      <View style={styles.row}>
        <View style={styles.leading}>{leading}</View>
        {trailing}
      </View>
      {children}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  header: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderBottomLeftRadius: RADII.homeHeader,
    borderBottomRightRadius: RADII.homeHeader,
    backgroundColor: colors.header,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  leading: { flex: 1 },
}));

export default HomeHeader;
