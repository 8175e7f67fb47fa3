export const onboarding = {
  pages: {
    record: {
      title: 'Record it in seconds',
      message: 'Note the plate, take photos or just say what happened. It works without a connection too.',
    },
    match: {
      title: 'Find who else saw it',
      message: 'We tell you when others report the same vehicle, and help you find witnesses nearby.',
    },
    anonymity: {
      title: 'Stay anonymous',
      message: 'Others never see who you are or exactly where you were. Contact needs a yes from you both.',
    },
  },
  pagePosition: 'Page {{number}} of {{total}}',
  next: 'Next',
  skip: 'Skip',
  setupTitle: 'Get set up',
  setupMessage: 'Decide now, so that no question holds you up at the roadside. All of this is optional.',
  permissions: {
    location: {
      title: 'Location',
      purpose: 'Fills in where it happened.',
      denied: 'You can set the place on the map.',
    },
    microphone: {
      title: 'Microphone',
      purpose: 'Speak instead of typing.',
      denied: 'You can type instead.',
    },
    notifications: {
      title: 'Notifications',
      purpose: 'Hear of matches and witnesses.',
      denied: 'You still see them in the app.',
    },
  },
  allow: 'Allow',
  allowed: 'Allowed',
  speechModel: {
    title: 'Speech model',
    purpose: 'Turns speech into text on this phone.',
    download: 'Download',
    requested: 'Requested',
    ready: 'Ready',
  },
  finish: 'Continue',
};
