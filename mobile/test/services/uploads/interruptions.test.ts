import { listPhotoFiles } from '../../support/drafts';
import { QueueSimulation } from '../../support/queueSimulation';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);
const DRAFT_IDS = ['draft-1', 'draft-2', 'draft-3'];
const QUEUE_RUN_COUNT = 15;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.clearAllTimers());

test.each(SEEDS)('each report, photo and recording reaches the server exactly once (seed %i)', async (seed) => {
  const simulation = new QueueSimulation(seed);
  await simulation.launchApp();
  for (const draftId of DRAFT_IDS) {
    await simulation.saveReport(draftId);
  }

  for (let runIndex = 0; runIndex < QUEUE_RUN_COUNT; runIndex++) {
    await simulation.runQueueWithFaults();
  }
  await simulation.finishUploads();

  const { account, device } = simulation;
  expect(await simulation.listActualReports()).toEqual(simulation.listExpectedReports());
  expect({ ...account.drafts.getState(), ...account.mediaUploads.getState() }).toEqual({});
  expect(listPhotoFiles(device)).toEqual([]);
});
