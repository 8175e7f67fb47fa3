export const settings = {
  title: 'Settings',
  privacySection: 'Privacy',
  accountSection: 'Account',
  contactOperator: 'Contact us',
  version: 'Sightline {{version}}',
  pseudonym: {
    title: 'Pseudonym',
    subtitle: 'Your pseudonym. Only you see it.',
    label: 'Your pseudonym',
    hint: 'Only you see it. It is not on your reports, statements or PDFs.',
    invalidLength: 'Use {{min}} to {{max}} characters.',
    save: 'Save',
    saved: 'Pseudonym saved',
    discard: 'Discard',
    discardTitle: 'Discard the new pseudonym?',
    discardMessage: 'You have not saved it yet.',
  },
  alerts: {
    section: 'Alerts',
    all: 'Allow alerts',
    matches: 'Matches',
    appeals: 'Appeals near me',
    radius: 'Alert radius',
    radiusValue: '{{radiusKm}} km',
    decreaseRadius: 'Decrease the radius',
    increaseRadius: 'Increase the radius',
    delayNote:
      'While Sightline is closed, your phone may delay alerts, sometimes by hours. Matches, witnesses and contact requests always appear under Notifications.',
  },
  dataExport: {
    title: 'Export my data',
    subtitle: 'What our server holds, as a ZIP file',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your plates and voice notes stay on this phone, ready for when you sign in again.',
    unsentWarning_one:
      '1 report has not been fully sent. It stays on this phone, and cannot be sent until you sign in here again with the same address.',
    unsentWarning_other:
      '{{count}} reports have not been fully sent. They stay on this phone, and cannot be sent until you sign in here again with the same address.',
    confirm: 'Sign out now',
  },
  signOutOthers: {
    action: 'Sign out other devices',
    title: 'Sign out other devices?',
    message: 'You stay signed in here. Every other device needs a new code to open your account.',
    confirm: 'Sign them out',
    done: 'Other devices signed out',
  },
  deletion: {
    title: 'Delete account',
    warning: 'Deletion takes effect at once and cannot be undone.',
    itemsSection: 'What is deleted',
    items: {
      reports: {
        title: 'All your reports',
        message: 'With their photos, recordings, matches and witness statements. Verification links stop working.',
      },
      statements: {
        title: 'What you gave to others',
        message: 'Your statements as a witness, and the contact details you shared.',
      },
      phone: {
        title: 'Your data on this phone',
        message: 'Unsent drafts, plates, voice notes and the keys to your recordings.',
      },
    },
    exportSection: 'Keep a copy first',
    exportNote:
      'The ZIP file holds no plates, and its recordings are encrypted. To keep those, open each report and export it for the police.',
    action: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'All your reports, statements, drafts and voice notes are lost for good.',
    confirm: 'Delete everything',
    done: 'Account deleted',
  },
  privacy: {
    title: 'What others can see',
    sections: {
      hidden: 'Never shown to other users',
      shared: 'What they see, and when',
      risks: 'What they could work out',
      stored: 'Where your data is',
    },
    topics: {
      identity: { title: 'Who you are', message: 'Not your sign-in address, and not even your pseudonym.' },
      position: { title: 'Exactly where and when', message: 'Places and times are always rounded for others.' },
      evidence: {
        title: 'Your evidence',
        message: 'The plate, case number, photos, recordings and transcripts of your reports.',
      },
      match: {
        title: 'When reports match',
        message:
          'The other person sees the vehicle, the time to 5 minutes and a rough distance. They see your description only if you allow it.',
      },
      appeal: {
        title: 'When you seek witnesses',
        message:
          'Anyone with an account, the driver included, can see your description, the vehicle, the time to 5 minutes and a 200 m area.',
      },
      statement: {
        title: 'When you are a witness',
        message: 'The reporter sees your statement, its photos and when you sent it, and can give them to the police.',
      },
      contact: {
        title: 'When you both agree to contact',
        message: 'Each of you sees the one e-mail address or phone number that the other chose.',
      },
      driver: {
        title: 'If the driver uses Sightline',
        message:
          'By reporting their own plate, they can learn that it was reported and roughly when. Repeated reports can narrow down the place.',
      },
      content: {
        title: 'From your words and photos',
        message:
          'We hide e-mail addresses and phone numbers, and plates in descriptions. We cannot recognise names or home addresses, so leave them out. A witness’s photo shows where they stood.',
      },
      server: {
        title: 'On our server',
        message:
          'Your reports with their exact place, photos and transcripts, which we as the operator can read. Plates and your sign-in address are stored only as a fingerprint, which only our secret key can trace back.',
      },
      phone: {
        title: 'Only on this phone',
        message:
          'Readable plates, the details you enter for the police, voice notes until you attach them, and the keys that unlock attached ones.',
      },
      maps: {
        title: 'Maps and nearby appeals',
        message:
          'Maps come from Google, which learns what area you look at. To find appeals, we receive your position rounded to about 1 km, and do not keep it.',
      },
    },
  },
};
