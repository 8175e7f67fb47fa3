import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { Audio } from 'react-native-compressor';

import type { AudioCompressor } from '../audio';

const OUTPUT_FORMAT = Platform.OS === 'ios' ? 'm4a' : 'mp3';

export const audioCompressor: AudioCompressor = {
  async compressWav(sourceUri) {
    // iOS halves `bitrate` for mono. Do not compensate: its AAC encoder refuses 64 kbit/s at 16 kHz.
    const uri = await Audio.compress(sourceUri, { bitrate: 64_000, channels: 1 });
    // On failure, Android resolves with the URI of the WAV source.
    if (!uri.endsWith(`.${OUTPUT_FORMAT}`) || !new File(uri).size) {
      throw new Error(`Audio compression wrote no ${OUTPUT_FORMAT} file for ${sourceUri}`);
    }
    return { uri, format: OUTPUT_FORMAT };
  },
};
