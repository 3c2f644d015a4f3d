import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { RADII, SIZES } from '../../../themes/tokens';

const SelectionHalo = () => <View style={useStyles().halo} />;

const useStyles = makeStyles(({ colors }) => ({
  halo: {
    position: 'absolute',
    width: SIZES.control,
    height: SIZES.control,
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
    opacity: 0.28,
  },
}));

export default SelectionHalo;
