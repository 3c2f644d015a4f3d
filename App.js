import { ThemeProvider } from '@rneui/themed';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AuthProvider } from './src/context/AuthContext';
import { ServicesContext } from './src/context/ServicesContext';
import ErrorBoundary from './src/controls/ErrorBoundary';
import ToastHost from './src/controls/ToastHost';
import RootNavigator from './src/navigation/RootNavigator';
import { darkTheme, lightTheme } from './src/themes/theme';

const App = ({ services }) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider theme={theme}>
            <StatusBar barStyle="light-content" />
            <ServicesContext value={services}>
              <AuthProvider services={services}>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </AuthProvider>
            </ServicesContext>
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default App;
