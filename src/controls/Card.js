import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import { RADII, SPACING } from '../themes/tokens';
import Touchable from './Touchable';

/** A padded surface. With `onPress` it is a button. */
const Card = ({ style, ...props }) => {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;

  return <Container style={[styles.card, style]} {...props} />;
};

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default Card;
