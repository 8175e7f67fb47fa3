import type { AudioCompressor } from '@sightline/mobile/src/adapters/audio';

import type { FakeFileStore } from './files';
import { COMPRESSED_FORMAT, createWav, readWavDurationSec } from './wav';

export interface FakeAudioCompressor extends AudioCompressor {
  shouldFail: boolean;
}

/** The output has the name and size of an M4A file but holds PCM audio, which a browser detects and plays. */
export function createFakeAudioCompressor(files: FakeFileStore): FakeAudioCompressor {
  const compressor: FakeAudioCompressor = {
    shouldFail: false,
    async compressWav(sourceUri) {
      if (compressor.shouldFail) {
        throw new Error(`Compression of ${sourceUri} failed`);
      }
      const content = createWav(readWavDurationSec(files.readUri(sourceUri)), COMPRESSED_FORMAT);
      return { uri: files.createTemporaryFile(content, 'm4a'), format: 'm4a' };
    },
  };
  return compressor;
}
