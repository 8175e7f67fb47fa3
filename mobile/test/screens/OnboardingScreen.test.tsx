import { createFakeAdapters } from '@sightline/fakes';
import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { launchApp } from '../support/renderApp';

function swipeToPage(pageIndex) {
  const contentOffset = { x: pageIndex * Dimensions.get('window').width, y: 0 };
  fireEvent.scroll(screen.getByRole('heading'), { nativeEvent: { contentOffset } });
}

async function openSetup({ speechAvailability = 'available' } = {}) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.permissions.statuses, {
    location: 'undetermined',
    microphone: 'undetermined',
    notifications: 'undetermined',
  });
  adapters.speechRecognizer.availability = speechAvailability;
  await launchApp(adapters);
  await userEvent.press(screen.getByRole('button', { name: 'Skip' }));
  await screen.findAllByRole('button', { name: 'Allow' });
  return adapters;
}

async function pressAllow(title) {
  await userEvent.press(within(screen.getByLabelText(title)).getByRole('button', { name: 'Allow' }));
}

test('a screen reader finds only the page that is shown', async () => {
  await launchApp();

  swipeToPage(1);

  expect(screen.getByRole('heading')).toHaveTextContent('Find who else saw it');
  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

test('the last page leads to the permissions', async () => {
  await launchApp();
  swipeToPage(2);

  await userEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(await screen.findAllByText('Allowed')).toHaveLength(3);
});

test.each([
  ['Location', 'location'],
  ['Microphone', 'microphone'],
  ['Notifications', 'notifications'],
])('%s prompts for its own permission only', async (title, permissionName) => {
  const { permissions } = await openSetup();

  await pressAllow(title);

  expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  expect(permissions.shownPrompts).toEqual([permissionName]);
});

test('a denied permission shows the way on without it, and the settings link', async () => {
  const { permissions } = await openSetup();
  permissions.promptAnswer = 'denied';

  await pressAllow('Location');

  expect(await screen.findByText('You can set the place on the map.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a missing speech model can be downloaded', async () => {
  await openSetup({ speechAvailability: 'model_missing' });

  await userEvent.press(await screen.findByRole('button', { name: 'Download' }));

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test.each(['available', 'unsupported'])(
  'no download is offered when transcription is %s',
  async (speechAvailability) => {
    await openSetup({ speechAvailability });

    expect(screen.queryByText('Speech model')).not.toBeOnTheScreen();
  },
);

test('continuing leads to sign-in without any prompt', async () => {
  const { permissions } = await openSetup();

  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(screen.getByText('Sign in to Sightline')).toBeOnTheScreen();
  expect(permissions.shownPrompts).toEqual([]);
});

test('a finished onboarding is not shown after a restart', async () => {
  const adapters = await openSetup();
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  screen.unmount();
  await launchApp(adapters);

  expect(screen.getByText('Sign in to Sightline')).toBeOnTheScreen();
});
