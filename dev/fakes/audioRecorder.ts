import type { AudioRecorder } from '@sightline/mobile/src/adapters/audio';

import type { FakeFileStore } from './files';
import { type FakePermissions, requirePermission } from './permissions';
import type { FakeSpeechRecognizer } from './speechRecognizer';
import { COMPRESSED_FORMAT, createWav } from './wav';

export interface FakeAudioRecorder extends AudioRecorder {
  isRecording(): boolean;
  emitLevel(level: number): void;
  emitInterruption(): void;
}

export function createFakeAudioRecorder(
  files: FakeFileStore,
  permissions: FakePermissions,
  speechRecognizer: FakeSpeechRecognizer,
): FakeAudioRecorder {
  let activeListeners: Parameters<AudioRecorder['startRecording']>[0] | null = null;
  return {
    isRecording: () => activeListeners !== null,
    emitLevel: (level) => activeListeners?.onLevel(level),
    emitInterruption: () => activeListeners?.onInterruption(),
    async startRecording(listeners) {
      requirePermission(permissions, 'microphone');
      if (activeListeners || speechRecognizer.activeRecognition) {
        throw new Error('The microphone is already in use');
      }
      activeListeners = listeners;
      const startedAtMs = Date.now();
      return {
        async stop() {
          if (activeListeners !== listeners) {
            throw new Error('The recording is already stopped');
          }
          activeListeners = null;
          return files.createTemporaryFile(createWav((Date.now() - startedAtMs) / 1000, COMPRESSED_FORMAT), 'm4a');
        },
      };
    },
  };
}
