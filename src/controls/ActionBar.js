import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { SPACING } from '../themes/tokens';

/** Holds actions above a tab bar, which already covers the safe area. Elsewhere use BottomBar. */
const ActionBar = ({ children }) => {
  const styles = useStyles();

  return <View style={styles.bar}>{children}</View>;
};

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default ActionBar;
