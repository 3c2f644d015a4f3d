import { makeStyles } from '@rneui/themed';
import { memo } from 'react';
import { View } from 'react-native';
import { RADII, SIZES } from '../../../themes/tokens';
import PlanAnchor from './PlanAnchor';
import SelectionHalo from './SelectionHalo';

/** The last vertex is filled, because the next tap continues from it. */
const VertexHandle = ({ isSelected, isLast, ...anchorProps }) => {
  const styles = useStyles();

  return (
    <PlanAnchor {...anchorProps}>
      {isSelected && <SelectionHalo />}
      <View style={[styles.handle, isLast && styles.last]} />
    </PlanAnchor>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  handle: {
    width: SIZES.iconMedium,
    height: SIZES.iconMedium,
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  last: { backgroundColor: colors.primary },
}));

export default memo(VertexHandle);
