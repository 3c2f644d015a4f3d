import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

const Screen = ({ children }) => {
  const styles = useStyles();

  return <View style={styles.screen}>{children}</View>;
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

export default Screen;
