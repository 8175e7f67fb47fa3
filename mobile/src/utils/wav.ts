export const WAV_HEADER_BYTE_COUNT = 44;
/** iOS pads its header to 4,096 bytes. */
const MAX_HEADER_BYTE_COUNT = 8192;
const CHUNK_HEADER_BYTE_COUNT = 8;

/** The format of mono PCM samples. */
export interface PcmFormat {
  sampleRate: number;
  bytesPerSample: 1 | 2;
}

/** What the speech recognizer records. */
export const RECORDING_FORMAT: PcmFormat = { sampleRate: 16_000, bytesPerSample: 2 };

export function encodeWav(pcmBytes: Uint8Array, { sampleRate, bytesPerSample }: PcmFormat): Uint8Array {
  const wav = new Uint8Array(WAV_HEADER_BYTE_COUNT + pcmBytes.length);
  const view = new DataView(wav.buffer);
  const encoder = new TextEncoder();
  wav.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, wav.length - CHUNK_HEADER_BYTE_COUNT, true);
  wav.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * bytesPerSample, true);
  view.setUint16(32, bytesPerSample, true);
  view.setUint16(34, bytesPerSample * 8, true);
  wav.set(encoder.encode('data'), 36);
  view.setUint32(40, pcmBytes.length, true);
  wav.set(pcmBytes, WAV_HEADER_BYTE_COUNT);
  return wav;
}

/** Returns everything after the WAV header, whatever size that header states, or all of `content` if it has none. */
export function extractPcmBytes(content: Uint8Array): Uint8Array {
  const header = String.fromCharCode(...content.subarray(0, MAX_HEADER_BYTE_COUNT));
  return header.startsWith('RIFF') ? content.subarray(header.indexOf('data') + CHUNK_HEADER_BYTE_COUNT) : content;
}
