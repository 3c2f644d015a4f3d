import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import IconButton from '../../../controls/IconButton';
import { RADII, SIZES, SPACING } from '../../../themes/tokens';

const ZOOM_FACTOR = 1.6;
const SCALE_BAR_HEIGHT = 36;
export const BUTTON_COLUMN_WIDTH = SPACING.sm + SIZES.touchTarget;
export const BUTTON_COLUMN_HEIGHT =
  SPACING.sm + 3 * SIZES.touchTarget + 2 * SPACING.xs;

/** A column in each bottom corner, which leaves a short canvas its whole height for the plan. */
const CanvasButtons = ({
  isReadOnly,
  canUndo,
  onUndo,
  onFit,
  onZoom,
  onOpenOptions,
}) => {
  const styles = useStyles();

  return (
    <>
      <View style={[styles.column, styles.leftColumn]}>
        <IconButton
          icon="plus"
          label="Zoom in"
          style={styles.button}
          onPress={() => onZoom(ZOOM_FACTOR)}
        />
        <IconButton
          icon="minus"
          label="Zoom out"
          style={styles.button}
          onPress={() => onZoom(1 / ZOOM_FACTOR)}
        />
      </View>
      <View style={[styles.column, styles.rightColumn]}>
        {!isReadOnly && (
          <IconButton
            icon="undo"
            label="Undo"
            disabled={!canUndo}
            style={styles.button}
            onPress={onUndo}
          />
        )}
        <IconButton
          icon="fit-to-screen-outline"
          label="Fit the plan"
          style={styles.button}
          onPress={onFit}
        />
        <IconButton
          icon="dots-horizontal"
          label="Plan options"
          style={styles.button}
          onPress={onOpenOptions}
        />
      </View>
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  column: { position: 'absolute', gap: SPACING.xs },
  leftColumn: { left: SPACING.sm, bottom: SPACING.sm + SCALE_BAR_HEIGHT },
  rightColumn: { right: SPACING.sm, bottom: SPACING.sm },
  button: {
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));

export default CanvasButtons;
