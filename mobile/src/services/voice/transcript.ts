export interface Transcript {
  /** Text that the recognizer no longer revises. */
  committedText: string;
  /** Text that the next result replaces. */
  interimText: string;
  hasFinalResult: boolean;
}

export interface RecognitionResult {
  transcript: string;
  isFinal: boolean;
}

export const emptyTranscript: Transcript = { committedText: '', interimText: '', hasFinalResult: false };

function joinSegments(first: string, second: string): string {
  return `${first} ${second}`.trim();
}

function countWords(text: string): number {
  return text.split(/\s+/).length;
}

/**
 * iOS 16 to 17.1 can restart the text after a pause without a final result, so a restart is inferred from text that
 * has become much shorter. A recognizer that sends a final result per segment never does this.
 */
function isTextReset({ interimText, hasFinalResult }: Transcript, text: string): boolean {
  return !hasFinalResult && text.length <= interimText.length / 2 && countWords(text) < countWords(interimText);
}

export function getTranscriptText({ committedText, interimText }: Transcript): string {
  return joinSegments(committedText, interimText);
}

/** Appends a final result, and replaces the interim text with any other. */
export function applyResult(transcript: Transcript, result: RecognitionResult): Transcript {
  const text = result.transcript.trim();
  if (!text) {
    return result.isFinal
      ? { ...transcript, committedText: getTranscriptText(transcript), interimText: '' }
      : transcript;
  }
  const committedText = isTextReset(transcript, text) ? getTranscriptText(transcript) : transcript.committedText;
  if (result.isFinal) {
    return { committedText: joinSegments(committedText, text), interimText: '', hasFinalResult: true };
  }
  return { ...transcript, committedText, interimText: text };
}
