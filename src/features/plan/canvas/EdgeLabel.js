import { makeStyles } from '@rneui/themed';
import { memo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import AppText from '../../../controls/AppText';
import { RADII, SPACING } from '../../../themes/tokens';
import { formatLength } from '../planText';
import PlanAnchor from './PlanAnchor';

const MIN_LABELED_EDGE_PX = 56;

/** An edge's saved length. It hides while the edge is too short for it or is being changed. */
const EdgeLabel = ({ startId, endId, lengthM, x, y, layer }) => {
  const styles = useStyles();
  const { scale, dragPositions } = layer;
  const animatedStyle = useAnimatedStyle(() => {
    const isDragged =
      startId in dragPositions.get() || endId in dragPositions.get();
    const isTooShort = lengthM * scale.get() < MIN_LABELED_EDGE_PX;
    return { opacity: isDragged || isTooShort ? 0 : 1 };
  });

  return (
    <PlanAnchor id={`${startId}-edge`} x={x} y={y} layer={layer}>
      <Animated.View style={[styles.pill, animatedStyle]}>
        <AppText variant="tab" color="textSecondary" allowFontScaling={false}>
          {formatLength(lengthM)}
        </AppText>
      </Animated.View>
    </PlanAnchor>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default memo(EdgeLabel);
