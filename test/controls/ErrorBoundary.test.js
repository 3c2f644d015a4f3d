import { ThemeProvider } from '@rneui/themed';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import ErrorBoundary from '../../src/controls/ErrorBoundary';
import { lightTheme } from '../../src/themes/theme';

function renderFailingScreen(boundaryProps) {
  const FailingScreen = jest.fn(() => {
    throw new Error('The render failed');
  });
  render(
    <ThemeProvider theme={lightTheme}>
      <ErrorBoundary {...boundaryProps}>
        <FailingScreen />
      </ErrorBoundary>
    </ThemeProvider>,
  );
  return FailingScreen;
}

// React logs each error that a boundary catches.
beforeAll(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('says that saved work is safe when a screen fails to render', () => {
  renderFailingScreen();

  expect(
    screen.getByText('Your saved work is safe on this phone.'),
  ).toBeOnTheScreen();
});

test('renders the screen again on Retry', () => {
  renderFailingScreen().mockReturnValue(<Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('lets the user go back from a screen that failed', () => {
  const onBack = jest.fn();
  renderFailingScreen({ onBack });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(onBack).toHaveBeenCalled();
});
