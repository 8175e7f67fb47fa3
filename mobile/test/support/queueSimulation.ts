import { createFakeAdapters } from '@sightline/fakes';

import { editDraft, queueDraft, startAccount, storePhoto } from './drafts';
import { createReportServer, faults } from './reportServer';
import { discardDraft, reopenDraft, submitDraft } from '../../src/services/drafts';
import { resetUpload } from '../../src/services/uploads/mediaUploads';
import { downloadVoiceRecording } from '../../src/services/voice/download';
import { isDraftEditable } from '../../src/stores/drafts';
import { findPlate } from '../../src/stores/plates';

const probabilities = { networkFault: 0.25, termination: 0.03, userAction: 0.2 };

/** The adapter methods that change what is on the phone's disk. */
const WRITE_METHODS = {
  keyValueStore: ['setItem', 'removeItem'],
  secureStore: ['setItem', 'removeItem'],
  files: ['writeFile', 'importFile', 'deleteFile'],
};

/** A linear congruential generator of numbers from 0 to 1. */
function createRandom(seed) {
  let state = Math.imul(seed, 2_654_435_761);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Runs the real queue on a phone that fails at random, and records what its user expects to find on the server. */
export class QueueSimulation {
  server = createReportServer();
  device = createFakeAdapters();
  expectedValuesByDraftId = new Map();
  editCount = 0;
  /** Faults hit only the queue. A user's action is complete once it has been acknowledged. */
  areFaultsEnabled = false;

  constructor(seed) {
    this.getRandom = createRandom(seed);
    this.server.intercept = (processRequest) => this.interceptRequest(processRequest);
    // The recordings are text, so that each can be recognized after decryption.
    const { audioCompressor, files } = this.device;
    audioCompressor.compressWav = async (uri) => ({
      uri: files.createTemporaryFile(files.readUri(uri), 'm4a'),
      format: 'm4a',
    });
  }

  pickRandom(items) {
    return items[Math.floor(this.getRandom() * items.length)];
  }

  shouldInject(eventName) {
    return this.areFaultsEnabled && this.getRandom() < probabilities[eventName];
  }

  /** Never resolves in a terminated process, which therefore has no further effect. */
  async passTerminationPoint(appProcess) {
    if (!appProcess.isTerminated && this.shouldInject('termination')) {
      appProcess.isTerminated = true;
      appProcess.notifyTermination();
    }
    if (appProcess.isTerminated) {
      await new Promise(() => {});
    }
  }

  /** Starts a process that knows only what is on the disk, and that can be terminated before each write. */
  async launchApp() {
    const appProcess = { isTerminated: false };
    appProcess.termination = new Promise((resolve) => (appProcess.notifyTermination = resolve));
    const adapters = { ...this.device };
    for (const [adapterName, methodNames] of Object.entries(WRITE_METHODS)) {
      adapters[adapterName] = { ...this.device[adapterName] };
      for (const methodName of methodNames) {
        adapters[adapterName][methodName] = async (...parameters) => {
          await this.passTerminationPoint(appProcess);
          return this.device[adapterName][methodName](...parameters);
        };
      }
    }
    this.appProcess = appProcess;
    this.account = (await startAccount({ adapters, server: this.server })).account;
  }

  async interceptRequest(processRequest) {
    await this.passTerminationPoint(this.appProcess);
    if (this.shouldInject('userAction')) {
      this.areFaultsEnabled = false;
      await this.performUserAction();
      this.areFaultsEnabled = true;
    }
    if (this.shouldInject('networkFault')) {
      return this.pickRandom(Object.values(faults))(processRequest);
    }
    const response = processRequest();
    await this.passTerminationPoint(this.appProcess);
    return response;
  }

  async saveReport(draftId) {
    const { account } = this;
    const audio = { path: account.storage.getDocumentPath(`${draftId}.wav`), format: 'wav' };
    const note = { id: `note-of-${draftId}`, audio, durationSec: 42, transcript: `Transcript of ${draftId}` };
    await this.device.files.writeFile(audio.path, `Audio of ${draftId}`);
    await account.voiceNotes.saveRecord(note);
    const photos = [await storePhoto(account), await storePhoto(account)];
    const values = { description: `Description of ${draftId}`, plate: 'B-AB 123', photos, voiceNoteIds: [note.id] };
    await queueDraft(account, draftId, values);
    this.expectedValuesByDraftId.set(draftId, values);
  }

  async performUserAction() {
    const { account, expectedValuesByDraftId } = this;
    const draft = this.pickRandom(Object.values(account.drafts.getState()).filter(isDraftEditable));
    const action = draft && this.pickRandom(['edit', 'edit', 'edit', 'openForm', 'discard']);
    if (action === 'edit') {
      this.editCount += 1;
      const changes = {
        description: `Description of ${draft.id}, edit ${this.editCount}`,
        plate: `K-XY ${this.editCount}`,
        photos: [...draft.values.photos.slice(1), await storePhoto(account)],
      };
      await editDraft(account, draft.id, changes);
      expectedValuesByDraftId.set(draft.id, changes);
    } else if (action === 'openForm') {
      await reopenDraft(account, draft.id);
    } else if (action === 'discard') {
      await discardDraft(account, draft.id);
      expectedValuesByDraftId.delete(draft.id);
    }
  }

  async runQueueWithFaults() {
    this.areFaultsEnabled = true;
    await Promise.race([this.account.uploadQueue.processQueue(), this.appProcess.termination]);
    const isUserActing = this.shouldInject('userAction');
    this.areFaultsEnabled = false;
    if (this.appProcess.isTerminated) {
      await this.launchApp();
    }
    if (isUserActing) {
      await this.performUserAction();
    }
  }

  /** The user saves each open form and presses each Retry button, on a reliable connection. */
  async finishUploads() {
    const { account } = this;
    await Promise.all(Object.keys(account.drafts.getState()).map((draftId) => submitDraft(account, draftId)));
    await Promise.all(Object.values(account.mediaUploads.getState()).map((upload) => resetUpload(account, upload)));
    await account.uploadQueue.processQueue();
  }

  listExpectedReports() {
    return [...this.expectedValuesByDraftId].map(([draftId, { description, plate, photos }]) => ({
      description,
      plate,
      plateOnDevice: plate,
      photoIds: photos.map(({ id }) => id),
      recordings: [{ transcript: `Transcript of ${draftId}`, audio: `Audio of ${draftId}` }],
    }));
  }

  async readRecording(attachment) {
    const { path } = await downloadVoiceRecording(this.account, attachment);
    return { transcript: attachment.transcript, audio: await this.device.files.readText(path) };
  }

  async listActualReports() {
    const reports = this.server.reports.map(async (report) => ({
      description: report.description,
      plate: report.plate,
      plateOnDevice: findPlate(this.account.plates.getState(), report),
      photoIds: report.photos.map(({ idempotencyKey }) => idempotencyKey),
      recordings: await Promise.all(report.voiceAttachments.map((attachment) => this.readRecording(attachment))),
    }));
    return (await Promise.all(reports)).sort((a, b) => a.description.localeCompare(b.description));
  }
}
