import { makeStyles } from '@rneui/themed';
import { RADII } from '../themes/tokens';
import IconButton from './IconButton';

/** An IconButton that stays visible on top of a photo or the camera. */
const MediaButton = buttonProps => {
  const styles = useStyles();

  return <IconButton color="onMedia" style={styles.button} {...buttonProps} />;
};

const useStyles = makeStyles(({ colors }) => ({
  button: {
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.headerTint,
    backgroundColor: colors.scrim,
  },
}));

export default MediaButton;
