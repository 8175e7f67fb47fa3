import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { DescriptionField } from '../../src/components/reportForm/DescriptionField';
import { HomeScreen } from '../../src/screens/HomeScreen';
import { DESCRIPTION } from '../support/drafts';
import { pressButton } from '../support/pressButton';
import { NOW } from '../support/renderApp';
import {
  enterText,
  openNewReport,
  pickTime,
  renderAppWithServer,
  restartApp,
  saveWithDescription,
} from '../support/reportForm';

async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe('saving', () => {
  test('sends every field', async () => {
    const { server } = await openNewReport();
    await enterText('Licence plate', 'B-AB 123');
    await userEvent.press(screen.getByRole('radio', { name: 'Van' }));
    await userEvent.press(screen.getByRole('radio', { name: 'White' }));
    await userEvent.press(screen.getByRole('switch', { name: 'Seek witnesses' }));
    await userEvent.press(screen.getByRole('switch', { name: 'Share with matches' }));

    await saveWithDescription();

    expect(server.listRequests(/^POST/)[0].body).toEqual({
      plate: 'B-AB 123',
      vehicleType: 'van',
      vehicleColour: 'white',
      description: DESCRIPTION,
      occurredAt: NOW,
      lat: 52.52,
      lng: 13.405,
      seekWitnesses: true,
      shareDescriptionWithMatches: true,
    });
  });

  test('by default shares nothing and claims no vehicle', async () => {
    const { server } = await openNewReport();

    await saveWithDescription();

    expect(server.reports).toMatchObject([
      {
        plate: null,
        vehicleType: 'other',
        vehicleColour: null,
        seekWitnesses: false,
        shareDescriptionWithMatches: false,
      },
    ]);
  });

  test('is confirmed by haptic feedback', async () => {
    const { adapters } = await openNewReport();

    await saveWithDescription();

    expect(adapters.haptics.playedFeedback).toEqual(['success']);
  });

  test('a double tap creates one report', async () => {
    const { server } = await openNewReport();
    await enterText('What happened?', DESCRIPTION);

    await pressTwice('Save report');

    expect(await screen.findByText('270109-CASE1')).toBeOnTheScreen();
    expect(server.listRequests(/^POST/)).toHaveLength(1);
  });

  test('names each invalid field and sends nothing', async () => {
    const { server } = await openNewReport();
    await enterText('Licence plate', 'B-AB 12?');
    await pickTime('2027-01-10', '12:00');

    await pressButton('Save report');

    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'A plate has 2 to 10 letters or digits',
      'Describe what happened in at least 10 characters',
      'Time cannot be in the future',
    ]);
    expect(server.reports).toEqual([]);
  });

  test("the form after yesterday's incident is empty and set to now", async () => {
    await openNewReport();
    await enterText('Licence plate', 'B-AB 123');
    await pickTime('2027-01-08', '08:10');
    await saveWithDescription();
    await pressButton('Close');

    await pressButton('Record incident');

    expect(screen.getByText('Today, 12:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Licence plate')).toHaveDisplayValue('');
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('');
  });
});

describe('the draft', () => {
  test('is restored after the app is terminated', async () => {
    const app = await openNewReport();
    await enterText('Licence plate', 'B-AB 1');
    await enterText('What happened?', 'Van over');
    jest.setSystemTime(new Date('2027-01-09T18:00:00+01:00'));

    await restartApp(app);
    await pressButton(/Not finished/);

    expect(screen.getByLabelText('Licence plate')).toHaveDisplayValue('B-AB 1');
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue('Van over');
    expect(screen.getByText('Today, 12:00')).toBeOnTheScreen();
    expect(screen.getByText('Accurate to 8 m')).toBeOnTheScreen();
  });

  test('is not kept when the form is closed untouched', async () => {
    await openNewReport();
    await screen.findByText('Current location');

    await pressButton('Close');

    expect(screen.getByText('No incidents yet')).toBeOnTheScreen();
  });

  test('is listed on Home, and not uploaded, when a filled form is closed', async () => {
    const { server } = await openNewReport();
    await enterText('What happened?', DESCRIPTION);

    await pressButton('Close');

    expect(screen.getByRole('button', { name: /Not finished/ })).toHaveTextContent(DESCRIPTION, { exact: false });
    expect(server.reports).toEqual([]);
  });

  test('can be discarded from its form', async () => {
    const { account } = await openNewReport();
    await enterText('What happened?', DESCRIPTION);

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(await screen.findByText('No incidents yet')).toBeOnTheScreen();
    expect(account.drafts.getState()).toEqual({});
  });

  test('is created once by a double tap on Record incident', async () => {
    const { account } = await renderAppWithServer();
    await screen.findByText('No incidents yet');

    await pressTwice('Record incident');

    expect(Object.keys(account.drafts.getState())).toHaveLength(1);
  });

  test('is not called saved when the storage is full', async () => {
    const { adapters } = await openNewReport();
    jest.spyOn(adapters.keyValueStore, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await enterText('What happened?', DESCRIPTION);

    expect(screen.getByRole('alert')).toHaveTextContent(/could not store your draft/);
    expect(screen.queryByText('Draft saved')).not.toBeOnTheScreen();
  });
});

test('pressing the selected vehicle colour again clears it', async () => {
  await openNewReport();
  await userEvent.press(screen.getByRole('radio', { name: 'Red' }));

  await userEvent.press(screen.getByRole('radio', { name: 'Red', checked: true }));

  expect(screen.getByRole('radio', { name: 'Red' })).not.toBeChecked();
});

test('a keystroke in the description re-renders nothing else, Home included', async () => {
  await openNewReport();
  await enterText('What happened?', 'V');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const listNodes = (root) => root.findAll(() => true);
  // A component that re-renders gives its children new props objects.
  const previousProps = new Set(listNodes(screen.UNSAFE_root).map(({ props }) => props));

  await enterText('What happened?', 'Va');

  const descriptionNodes = new Set(listNodes(screen.UNSAFE_getByType(DescriptionField)));
  const updatedNodes = listNodes(screen.UNSAFE_root).filter(({ props }) => !previousProps.has(props));
  expect(screen.UNSAFE_getAllByType(HomeScreen)).toHaveLength(1);
  expect(updatedNodes.length).toBeGreaterThan(0);
  expect(updatedNodes.filter((node) => !descriptionNodes.has(node)).map(({ type }) => type)).toEqual([]);
});
