import { NavigationContainer } from '@react-navigation/native';
import { ThemeProvider } from '@rneui/themed';
import { act, render } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import OverlayHost from '../../src/controls/OverlayHost';
import Sheet from '../../src/controls/Sheet';
import { lightTheme } from '../../src/themes/theme';

async function renderSheet() {
  render(
    <ThemeProvider theme={lightTheme}>
      <NavigationContainer>
        <OverlayHost>
          <Sheet title="Test sheet" />
        </OverlayHost>
      </NavigationContainer>
    </ThemeProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test('scrolls to the label of the focused field when the keyboard opens', async () => {
  await renderSheet();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 340),
  });

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: 300 },
    }),
  );

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 300 });
});
