import { makeStyles } from '@rneui/themed';
import { FONTS, RADII, SIZES, SPACING, TYPOGRAPHY } from '../../themes/tokens';

/** The box and the text of every input-like control. */
const useFieldStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  readOnly: { borderColor: colors.border, backgroundColor: colors.background },
  // No lineHeight: it misaligns a single-line TextInput on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.textPrimary,
  },
  multiline: {
    minHeight: 2 * SIZES.control,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
  value: { flex: 1, paddingVertical: SPACING.sm },
  trailing: { marginRight: -SPACING.md },
}));

export default useFieldStyles;
