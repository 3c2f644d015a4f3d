import { screen } from '@testing-library/react-native';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/controls/DoubleTapGuard';
import { renderPestEntrySheet } from '../support/pointScreens';
import { advanceTime, pressButton } from '../support/renderApp';

function queryGuard() {
  return screen.queryByTestId('double-tap-guard', {
    includeHiddenElements: true,
  });
}

test('stops blocking touches on an open sheet after the double tap timeout', async () => {
  await renderPestEntrySheet();

  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

  expect(queryGuard()).not.toBeOnTheScreen();
});

test('blocks touches when a sheet closes', async () => {
  await renderPestEntrySheet();
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);

  await pressButton('Close');

  expect(queryGuard()).toBeOnTheScreen();
});
