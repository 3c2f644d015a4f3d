import { makeStyles } from '@rneui/themed';
import { RADII, SIZES, SPACING } from '../themes/tokens';
import Button from './Button';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZES.floatingButton + 2 * SPACING.lg;

/** For a tab screen. A screen without a tab bar puts its main action in a BottomBar. */
const FloatingButton = buttonProps => {
  const styles = useStyles();

  return <Button style={styles.button} {...buttonProps} />;
};

const useStyles = makeStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    minHeight: SIZES.floatingButton,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.round,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
}));

export default FloatingButton;
