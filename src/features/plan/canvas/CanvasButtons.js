import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import IconButton from '../../../controls/IconButton';
import { RADII, SIZES, SPACING } from '../../../themes/tokens';

const ZOOM_FACTOR = 1.6;
export const BUTTON_PITCH = SIZES.touchTarget + SPACING.sm;
export const BUTTON_COLUMN_HEIGHT = 3 * BUTTON_PITCH;

/** Round buttons along two sides of the canvas's bottom right corner. */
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
      <View style={styles.column}>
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
      </View>
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  column: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    gap: SPACING.sm,
  },
  row: {
    position: 'absolute',
    right: SPACING.sm + BUTTON_PITCH,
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
