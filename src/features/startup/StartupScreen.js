import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';
import BrandMark from '../../controls/BrandMark';
import Button from '../../controls/Button';
import EmptyState from '../../controls/EmptyState';
import Header from '../../controls/Header';
import Screen from '../../controls/Screen';
import ScreenScrollView from '../../controls/ScreenScrollView';
import useAuth from '../../hooks/useAuth';
import { SIZES } from '../../themes/tokens';

const StartupScreen = () => {
  const styles = useStyles();
  const { status, restoreSession } = useAuth();

  if (status === 'loading') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Opening Pestmark"
        style={styles.splash}
      >
        <BrandMark size={SIZES.badgeLarge} />
      </View>
    );
  }
  return (
    <Screen>
      <Header title="Pestmark" />
      <ScreenScrollView>
        <EmptyState
          icon="database-alert-outline"
          tone="danger"
          title="Your saved work could not be opened"
          hint="Nothing was deleted. Try again, or restart the phone. Do not uninstall the app: that removes unsent work."
        >
          <Button label="Retry" icon="refresh" onPress={restoreSession} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));

export default StartupScreen;
