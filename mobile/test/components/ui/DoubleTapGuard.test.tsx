import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/pressButton';
import { launchApp, openScreen, renderApp } from '../../support/renderApp';

function queryGuard() {
  return screen.queryByTestId('double-tap-guard');
}

function advancePastTimeout() {
  return act(() => jest.advanceTimersByTimeAsync(300));
}

async function openDeleteAccount() {
  await renderApp();
  await openScreen('DeleteAccount');
  await advancePastTimeout();
}

test('a screen receives touches after the double tap timeout', async () => {
  await openDeleteAccount();

  expect(queryGuard()).not.toBeOnTheScreen();
});

test('covers a screen that has just opened', async () => {
  await openDeleteAccount();

  await openScreen('Privacy');

  expect(queryGuard()).toBeOnTheScreen();
});

test('covers the previous screen after going back', async () => {
  await openDeleteAccount();

  await pressButton('Back');

  expect(queryGuard()).toBeOnTheScreen();
});

test('covers a sheet that has just opened', async () => {
  await openDeleteAccount();

  await pressButton('Delete my account');

  expect(queryGuard()).toBeOnTheScreen();
});

test('covers the screen after its sheet has closed', async () => {
  await openDeleteAccount();
  await pressButton('Delete my account');
  await advancePastTimeout();

  await pressButton('Cancel');

  expect(queryGuard()).toBeOnTheScreen();
});

test('covers the permissions step after the introduction', async () => {
  await launchApp();

  await pressButton('Skip');

  expect(queryGuard()).toBeOnTheScreen();
});
