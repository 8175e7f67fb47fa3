export const dictate = {
  title: 'Dictate',
  savedTitle: 'Voice note',
  staysOnPhone: 'Stays on this phone',
  timeLimit: 'of {{duration}}',
  timeLeft: '{{duration}} left',
  stop: 'Stop and save',
  hints: { starting: 'Starting the microphone…', recording: 'Tap to stop and save', saving: 'Saving…' },
  liveTranscript: 'Live transcript',
  prompt: 'Start with the plate. Then the vehicle, the driver and what happened.',
  promptLabel: 'What to say',
  audioOnlyTitle: 'Recording without a transcript',
  unavailableReasons: {
    unsupported:
      'This phone cannot transcribe your language by itself, and we never send your voice to a speech service.',
    model_missing: 'A transcript needs the speech model for your language, which this phone has not installed.',
    recognizer_failed: 'Speech recognition did not start. Check that dictation is turned on in your phone’s settings.',
  },
  noWordsRecognized: 'No words were recognised. Play the recording to check it.',
  modelMissingTitle: 'Get live transcripts',
  modelMissingMessage: 'Download the speech model once. New notes are then transcribed on this phone, even offline.',
  downloadModel: 'Download model',
  downloadRequested: 'Your phone is fetching the speech model. It may wait for Wi-Fi.',
  saved: 'Voice note saved',
  notPersisted: 'This note could not be saved. Use it now, then free up some space on your phone.',
  stopReasons: {
    interruption: 'The recording was interrupted. Everything up to then is saved.',
    time_limit: 'A recording ends after 10 minutes. All of it is saved.',
  },
  transcriptTooLong:
    'This is longer than a description can be. All of it is inserted for you to shorten, and the note keeps the full text.',
  attachRecording: 'Attach the recording too',
  reportIsFull: 'This report already has 3 voice notes.',
  insertTranscript: 'Insert into description',
  startReport: 'Start a report',
  keepForLater: 'Keep for later',
  failures: {
    permission_denied: {
      title: 'Microphone access is off',
      message:
        'Sightline needs the microphone to record what you say. Recordings stay on this phone until you attach them to a report.',
    },
    start_failed: {
      title: 'The microphone is busy',
      message: 'A call or another app may be using it. Try again when it is free.',
    },
    empty: { title: 'Nothing was recorded', message: 'The recording ended before there was anything to save.' },
  },
  typeInstead: 'Type instead',
  grantedTitle: 'The microphone is ready',
  startRecording: 'Start recording',
};
