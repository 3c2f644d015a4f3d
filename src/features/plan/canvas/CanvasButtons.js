import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import IconButton from '../../../controls/IconButton';
import { RADII, SIZES, SPACING } from '../../../themes/tokens';

const ZOOM_FACTOR = 1.6;
export const BUTTON_PITCH = SIZES.touchTarget + SPACING.sm;
export const BUTTON_COLUMN_HEIGHT = 2 * BUTTON_PITCH;
export const BUTTON_ROW_WIDTH = 4 * BUTTON_PITCH;

/** Round buttons in the canvas's bottom right corner. */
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
      {!isReadOnly && (
        <IconButton
          icon="undo"
          label="Undo"
          disabled={!canUndo}
          style={[styles.button, styles.undo]}
          onPress={onUndo}
        />
      )}
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label="Zoom out"
          style={styles.button}
          onPress={() => onZoom(1 / ZOOM_FACTOR)}
        />
        <IconButton
          icon="plus"
          label="Zoom in"
          style={styles.button}
          onPress={() => onZoom(ZOOM_FACTOR)}
        />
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
  undo: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm + BUTTON_PITCH,
  },
  row: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  button: {
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));

export default CanvasButtons;
