import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { SessionProvider } from '../context/SessionContext';
import OverlayHost from '../controls/OverlayHost';
import SignInScreen from '../features/signIn/SignInScreen';
import StartupScreen from '../features/startup/StartupScreen';
import useColors from '../hooks/styles/useColors';
import useAuth from '../hooks/useAuth';
import MainStack from './MainStack';

const RootNavigator = () => {
  const { status, session } = useAuth();
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  if (status === 'signedOut') {
    return <SignInScreen />;
  }
  if (status !== 'signedIn') {
    return <StartupScreen />;
  }
  return (
    <SessionProvider key={session.id} session={session}>
      <NavigationContainer theme={theme}>
        <OverlayHost>
          <MainStack />
        </OverlayHost>
      </NavigationContainer>
    </SessionProvider>
  );
};

export default RootNavigator;
