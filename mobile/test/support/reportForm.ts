import { createFakeAdapters } from '@sightline/fakes';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { DESCRIPTION } from './drafts';
import { pressButton } from './pressButton';
import { renderApp } from './renderApp';
import { createReportServer } from './reportServer';

export async function enterText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function renderAppWithServer({
  adapters = createFakeAdapters(),
  server = createReportServer(),
  userId = 'user-1',
} = {}) {
  server.connectDevice(adapters);
  return { ...(await renderApp({ adapters, userId })), server };
}

/** Terminates `app` and starts it again on the same phone. */
export function restartApp({ adapters, server, stopSynchronization }) {
  stopSynchronization();
  screen.unmount();
  jest.clearAllTimers();
  return renderAppWithServer({ adapters, server });
}

export async function openNewReport(adapters = createFakeAdapters()) {
  const app = await renderAppWithServer({ adapters });
  await screen.findByText('No incidents yet');
  await pressButton('Record incident');
  await screen.findByRole('heading', { name: 'New report' });
  return app;
}

export async function saveWithDescription() {
  await enterText('What happened?', DESCRIPTION);
  await pressButton('Save report');
}

export async function choosePhotos({ imagePicker }, photos) {
  imagePicker.nextPhotos = photos;
  await pressButton('Choose photos');
  await act(() => jest.advanceTimersByTimeAsync(50));
}

export async function pickTime(date, time) {
  await pressButton(/^(Today|Yesterday|\w{3} \d+ \w{3}), /);
  await enterText('Date', date);
  await enterText('Time', time);
  await pressButton('Done');
}

export async function pickPosition(position) {
  await act(async () => fireEvent(screen.getByLabelText('Map for choosing the place'), 'pinChange', position));
  await pressButton('Use this place');
}
