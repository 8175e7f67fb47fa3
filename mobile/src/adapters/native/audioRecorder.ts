import { AudioModule, RecordingPresets } from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioRecorder } from '../audio';
import { configureAudioSession, releaseAudioSession } from './audioSession';
import { LEVEL_INTERVAL_MS, normalizeLevel } from './inputLevel';

const METERING_RANGE_DB = { min: -60, max: 0 };

const { extension, sampleRate, ios, android } = RecordingPresets.HIGH_QUALITY;

// The native constructor reads the platform's options at the top level.
const RECORDING_OPTIONS = {
  extension,
  sampleRate,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  ...(Platform.OS === 'ios' ? ios : android),
};

export const audioRecorder: AudioRecorder = {
  async startRecording(listeners) {
    await configureAudioSession('recording');
    const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);

    function releaseRecorder(): void {
      recorder.release();
      releaseAudioSession();
    }

    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      releaseRecorder();
      throw error;
    }

    // After a reset of the iOS media services, `recorder.uri` refers to a new, empty file.
    const { uri } = recorder;

    // A phone call pauses the recorder without an event, so the level timer also detects it.
    const levelTimer = setInterval(() => {
      if (!recorder.isRecording) {
        return handleInterruption();
      }
      const { metering = METERING_RANGE_DB.min } = recorder.getStatus();
      listeners.onLevel(normalizeLevel(metering, METERING_RANGE_DB));
    }, LEVEL_INTERVAL_MS);
    const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
      if (isFinished) {
        handleInterruption();
      }
    });

    function stopMonitoring(): void {
      clearInterval(levelTimer);
      subscription.remove();
    }

    function handleInterruption(): void {
      stopMonitoring();
      listeners.onInterruption();
    }

    return {
      async stop() {
        stopMonitoring();
        await recorder.stop().finally(releaseRecorder);
        if (!uri) {
          throw new Error('The audio recorder has no output URI');
        }
        return uri;
      },
    };
  },
};
