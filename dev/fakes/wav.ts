import { encodeWav, type PcmFormat, RECORDING_FORMAT, WAV_HEADER_BYTE_COUNT } from '@sightline/mobile/src/utils/wav';

const TONE_FREQUENCY_HZ = 220;
const TONE_AMPLITUDE = 0.1;

/** 64 kbit/s, the bit rate of the real compressor. */
export const COMPRESSED_FORMAT: PcmFormat = { sampleRate: 8_000, bytesPerSample: 1 };

/** Returns a mono WAV file of a quiet, pulsing tone that lasts `durationSec`, and at least one second. */
export function createWav(durationSec: number, format: PcmFormat = RECORDING_FORMAT): Uint8Array {
  const pcmBytes = new Uint8Array(Math.round(Math.max(1, durationSec) * format.sampleRate) * format.bytesPerSample);
  const tone = createOneSecondTone(format);
  for (let offset = 0; offset < pcmBytes.length; offset += tone.length) {
    pcmBytes.set(tone.subarray(0, pcmBytes.length - offset), offset);
  }
  return encodeWav(pcmBytes, format);
}

/** `wav` must have `RECORDING_FORMAT`. */
export function readWavDurationSec(wav: Uint8Array): number {
  if (String.fromCharCode(...wav.subarray(0, 4)) !== 'RIFF') {
    throw new Error('wav does not start with a RIFF header');
  }
  return (wav.length - WAV_HEADER_BYTE_COUNT) / (RECORDING_FORMAT.sampleRate * RECORDING_FORMAT.bytesPerSample);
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
