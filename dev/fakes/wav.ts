const HEADER_BYTE_COUNT = 44;
const BYTE_RATE_OFFSET = 28;
const TONE_FREQUENCY_HZ = 220;
const TONE_AMPLITUDE = 0.1;

interface PcmFormat {
  sampleRate: number;
  bytesPerSample: 1 | 2;
}

export const RECORDING_FORMAT: PcmFormat = { sampleRate: 16_000, bytesPerSample: 2 };

/** 64 kbit/s, the bit rate of the real compressor. */
export const COMPRESSED_FORMAT: PcmFormat = { sampleRate: 8_000, bytesPerSample: 1 };

/** Returns a mono WAV file of a quiet, pulsing tone that lasts `durationSec`, and at least one second. */
export function createWav(durationSec: number, format: PcmFormat): Uint8Array {
  const dataByteCount = Math.round(Math.max(1, durationSec) * format.sampleRate) * format.bytesPerSample;
  const wav = new Uint8Array(HEADER_BYTE_COUNT + dataByteCount);
  writeHeader(wav, format);
  const tone = createOneSecondTone(format);
  for (let offset = HEADER_BYTE_COUNT; offset < wav.length; offset += tone.length) {
    wav.set(tone.subarray(0, wav.length - offset), offset);
  }
  return wav;
}

export function readWavDurationSec(wav: Uint8Array): number {
  if (String.fromCharCode(...wav.subarray(0, 4)) !== 'RIFF') {
    throw new Error('The file is not a WAV file');
  }
  return (wav.length - HEADER_BYTE_COUNT) / new DataView(wav.buffer).getUint32(BYTE_RATE_OFFSET, true);
}

function writeHeader(wav: Uint8Array, { sampleRate, bytesPerSample }: PcmFormat): void {
  const view = new DataView(wav.buffer);
  const encoder = new TextEncoder();
  wav.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, wav.length - 8, true);
  wav.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(BYTE_RATE_OFFSET, sampleRate * bytesPerSample, true);
  view.setUint16(32, bytesPerSample, true);
  view.setUint16(34, bytesPerSample * 8, true);
  wav.set(encoder.encode('data'), 36);
  view.setUint32(40, wav.length - HEADER_BYTE_COUNT, true);
}

function createOneSecondTone({ sampleRate, bytesPerSample }: PcmFormat): Uint8Array {
  const samples = Array.from({ length: sampleRate }, (_, index) => {
    const angle = (Math.PI * index) / sampleRate;
    return TONE_AMPLITUDE * Math.sin(angle) * Math.sin(2 * TONE_FREQUENCY_HZ * angle);
  });
  // 8-bit samples are unsigned, and 16-bit samples are signed.
  return bytesPerSample === 1
    ? Uint8Array.from(samples, (sample) => 128 + sample * 127)
    : new Uint8Array(Int16Array.from(samples, (sample) => sample * 32_767).buffer);
}
