import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import AppText from '../controls/AppText';
import Touchable from '../controls/Touchable';
import useUser from '../hooks/useUser';
import { RADII, SIZES } from '../themes/tokens';
import { getInitials } from '../utils/text';

const ProfileButton = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useUser();

  return (
    <Touchable
      aria-label="Profile"
      style={styles.button}
      onPress={() => navigation.navigate('Profile')}
    >
      <AppText variant="bodyStrong" color="onHeader" allowFontScaling={false}>
        {getInitials(user.displayName)}
      </AppText>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.headerTint,
  },
}));

export default ProfileButton;
