import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { queryKeys } from '../../src/services/queryKeys';
import { enqueueMedia } from '../../src/services/uploads/mediaUploads';
import { storePhoto } from '../support/drafts';
import { buildReport } from '../support/factories';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute, openScreen } from '../support/renderApp';
import { choosePhotos, enterText, pickTime, renderAppWithServer } from '../support/reportForm';
import { createReportServer, faults } from '../support/reportServer';
import { buildVoiceAttachment, storeVoiceNote } from '../support/voiceNotes';

const NEW_DESCRIPTION = 'It also turned right without indicating.';

async function openEditForm(reportFields = {}, storedPlate = null) {
  const app = await renderAppWithServer({ server: createReportServer([buildReport(reportFields)]) });
  await screen.findByText('270106-7K2QM');
  if (storedPlate) {
    await act(() => app.account.plates.saveRecord({ id: 'report-1', plate: storedPlate, plateVersion: 0 }));
  }
  await openScreen('EditReport', { reportId: 'report-1' });
  await screen.findByRole('button', { name: 'Save changes' });
  return app;
}

function listUpdateBodies(server) {
  return server.listRequests(/^PATCH \/reports/).map(({ body }) => body);
}

test('sends only the changed field, and closes', async () => {
  const { server } = await openEditForm({ hasPlate: true }, 'B-AB 123');

  await enterText('What happened?', NEW_DESCRIPTION);
  await pressButton('Save changes');

  expect(listUpdateBodies(server)).toEqual([{ description: NEW_DESCRIPTION }]);
  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
});

test('does not undo a change that another phone makes while the form is open', async () => {
  const { account, server } = await openEditForm();
  server.reports[0].vehicleColour = 'red';
  await act(() => account.queryClient.invalidateQueries({ queryKey: queryKeys.reports }));

  await userEvent.press(screen.getByRole('switch', { name: 'Seek witnesses' }));
  await pressButton('Save changes');

  expect(server.reports).toMatchObject([{ vehicleColour: 'red', seekWitnesses: true }]);
});

test('a change whose response was lost can still be undone', async () => {
  const { server } = await openEditForm();
  server.injectFault(/^PATCH/, faults.responseLost);
  await userEvent.press(screen.getByRole('switch', { name: 'Seek witnesses' }));
  await pressButton('Save changes');
  server.clearFault();

  await userEvent.press(screen.getByRole('switch', { name: 'Seek witnesses' }));
  await pressButton('Save changes');

  expect(listUpdateBodies(server)).toEqual([{ seekWitnesses: true }, { seekWitnesses: false }]);
});

test('confirming the same minute in the picker changes nothing', async () => {
  const { server } = await openEditForm({ occurredAt: '2027-01-06T17:42:31+01:00' });

  await pickTime('2027-01-06', '17:42');
  await pressButton('Save changes');

  expect(listUpdateBodies(server)).toEqual([]);
});

test('an appeal cannot be reopened after its 60 days', async () => {
  await openEditForm({ appealStatus: 'closed', appealClosesAt: '2027-01-08T12:00:00Z' });

  expect(screen.getByRole('switch', { name: 'Seek witnesses' })).toBeDisabled();
});

describe('the plate', () => {
  test('is shown on Home after it was changed', async () => {
    await openEditForm({ hasPlate: true }, 'B-AB 123');

    await enterText('Licence plate', 'K-XY 42');
    await pressButton('Save changes');

    expect(await screen.findByText('K-XY 42')).toBeOnTheScreen();
  });

  test('is kept when it was saved on another phone', async () => {
    const { server } = await openEditForm({ hasPlate: true });
    expect(screen.getByText('Plate saved on another phone')).toBeOnTheScreen();

    await enterText('What happened?', NEW_DESCRIPTION);
    await pressButton('Save changes');

    expect(listUpdateBodies(server)).toEqual([{ description: NEW_DESCRIPTION }]);
  });

  test.each([
    ['replaced', 'K-XY 42', 'K-XY 42'],
    ['removed', '', null],
  ])('from another phone can be %s', async (_name, text, expectedPlate) => {
    const { server } = await openEditForm({ hasPlate: true });

    await pressButton('Change plate');
    await enterText('Licence plate', text);
    await pressButton('Save changes');

    expect(listUpdateBodies(server)).toEqual([{ plate: expectedPlate }]);
  });
});

describe('media', () => {
  test('a photo of a full report can be replaced', async () => {
    const photos = Array.from({ length: 6 }, (_, index) => ({ id: `stored-${index}`, width: 800, height: 600 }));
    const { adapters, server } = await openEditForm({ photos });

    await pressButton('Remove photo 1');
    await pressButton('Remove photo');
    await choosePhotos(adapters, [{}]);
    await pressButton('Save changes');

    const routes = server.listRequests(/photos/).map(({ route }) => route);
    expect(routes).toEqual(['DELETE /photos/stored-0', 'POST /reports/report-1/photos']);
  });

  test('a queued photo can be removed before it is sent', async () => {
    const { account, server } = await openEditForm();
    await act(async () => enqueueMedia(account, 'report-1', { photos: [await storePhoto(account)], voiceNoteIds: [] }));

    await pressButton('Remove photo 1');
    await pressButton('Remove photo');
    await pressButton('Save changes');

    expect(account.mediaUploads.getState()).toEqual({});
    expect(server.listRequests(/photos/)).toEqual([]);
  });

  test('a queued photo that is removed in the form is deleted if it is uploaded before the save', async () => {
    const { account, server } = await openEditForm();
    await act(async () => enqueueMedia(account, 'report-1', { photos: [await storePhoto(account)], voiceNoteIds: [] }));
    await pressButton('Remove photo 1');
    await pressButton('Remove photo');
    await act(() => account.uploadQueue.processQueue());
    await act(() => jest.advanceTimersByTimeAsync(0));

    await pressButton('Save changes');

    expect(server.listRequests(/^POST .*photos$/)).toHaveLength(1);
    expect(server.reports[0].photos).toEqual([]);
  });

  test('a queued voice note can be removed before it is sent', async () => {
    const { account, server } = await openEditForm();
    const { id } = await act(() => storeVoiceNote(account));
    await act(() => enqueueMedia(account, 'report-1', { photos: [], voiceNoteIds: [id] }));

    await pressButton(/^Remove voice note/);
    await pressButton('Save changes');
    await act(() => account.uploadQueue.processQueue());

    expect(server.listRequests(/voice/)).toEqual([]);
  });

  test('a removed voice attachment is deleted only when the edit is saved', async () => {
    const { server } = await openEditForm({ voiceAttachments: [buildVoiceAttachment()] });
    await pressButton(/^Remove voice note/);
    expect(server.listAttachments()).toHaveLength(1);

    await pressButton('Save changes');

    expect(server.reports[0].voiceAttachments).toEqual([]);
  });

  test('a voice note can be attached', async () => {
    const { account, server } = await openEditForm();
    await act(() => storeVoiceNote(account, { transcript: 'The mirror hit my arm.' }));

    await pressButton('Attach voice note');
    await pressButton(/The mirror hit my arm/);
    await pressButton('Save changes');
    await act(() => account.uploadQueue.processQueue());

    expect(server.reports[0].voiceAttachments).toMatchObject([{ transcript: 'The mirror hit my arm.' }]);
  });
});

describe('typed changes', () => {
  test.each([
    ['no connection', faults.requestLost, /You're offline/],
    ['the edit limit', () => [429, { code: 'edit_limit_reached' }], /10 times at most/],
  ])('stay in the form after %s', async (_name, fault, expectedMessage) => {
    const { server } = await openEditForm();
    server.injectFault(/^PATCH/, fault);

    await enterText('What happened?', NEW_DESCRIPTION);
    await pressButton('Save changes');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(NEW_DESCRIPTION);
  });

  test('stay in the form when closing is cancelled', async () => {
    await openEditForm();
    await enterText('What happened?', NEW_DESCRIPTION);

    await pressButton('Close');
    await pressButton('Cancel');

    expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(NEW_DESCRIPTION);
  });

  test('are dropped after a confirmation', async () => {
    const { server } = await openEditForm();
    await enterText('What happened?', NEW_DESCRIPTION);

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(getCurrentRoute().name).toBe('Home');
    expect(listUpdateBodies(server)).toEqual([]);
  });
});

test('closing with an added photo asks first', async () => {
  const { adapters } = await openEditForm();
  await choosePhotos(adapters, [{}]);

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

test('closing an unchanged form asks nothing', async () => {
  await openEditForm();

  await pressButton('Close');

  expect(getCurrentRoute().name).toBe('Home');
});
