import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { ignoreRejection } from './ignoreRejection';

/** On iOS, `doNotMix` also resets the speech recognizer's `measurement` mode, in which playback is very quiet. */
export function configureAudioSession(purpose: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/** Lets the audio of other apps resume after a recording. On Android the same call would disable playback. */
export function releaseAudioSession(): void {
  if (Platform.OS !== 'ios') {
    return;
  }
  ignoreRejection(setIsAudioActiveAsync(false));
}
