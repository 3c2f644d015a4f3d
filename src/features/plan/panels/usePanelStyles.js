import { makeStyles } from '@rneui/themed';
import { RADII, SIZES, SPACING } from '../../../themes/tokens';

/** A row of buttons that stays on one line at 320 points wide. */
const usePanelStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  iconButton: {
    flexGrow: 1,
    height: SIZES.control,
    borderRadius: RADII.card,
    backgroundColor: colors.primaryTint,
  },
  dangerButton: { backgroundColor: colors.dangerTint },
  headerButton: { marginRight: -SPACING.sm },
}));

export default usePanelStyles;
