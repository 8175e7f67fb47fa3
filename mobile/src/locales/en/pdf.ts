export const pdf = {
  title: 'Road incident report',
  caseNumber: 'Sightline case number',
  notUploaded: 'Not yet uploaded',
  pendingNotice:
    'This report had not been uploaded when this document was made. It has no case number, and its times come from the reporter’s phone.',
  notRecorded: 'Not recorded',
  none: 'None when this document was made.',
  received: 'Received {{time}}',
  reporter: { title: 'Person reporting', name: 'Full name', address: 'Address', phone: 'Phone' },
  incident: {
    title: 'Time and place',
    time: 'Date and local time',
    coordinates: 'Coordinates',
    coordinatesValue: '{{coordinates}} (latitude, longitude; WGS 84)',
    landmark: 'Street or landmark',
  },
  vehicle: {
    title: 'Vehicle and driver',
    plate: 'Licence plate',
    description: 'Vehicle',
    driver: 'Description of the driver',
  },
  descriptionTitle: 'Account of the incident',
  exhibits: {
    title: 'Photo exhibits',
    note: 'These are reduced copies. The reporter can supply the files named below; a checksum refers to that file.',
    label: 'Exhibit {{number}}',
  },
  transcripts: {
    title: 'Transcripts of voice recordings',
    note: 'Made by speech recognition on the reporter’s phone. They may contain errors.',
    label: 'Recording {{number}}',
    duration: 'Length {{duration}} min',
    missing: 'This recording has no transcript.',
  },
  statements: {
    title: 'Witness statements',
    note: 'Sent by other Sightline users, whose identity has not been checked. Contact details in the text appear as •••.',
    label: 'Witness {{number}}',
    photoLabel: 'Exhibit W{{witnessNumber}}.{{number}}',
  },
  matches: {
    title: 'Matching reports by others',
    note: 'Reports of the same plate within 30 days, or within 300 m and 15 minutes where a plate is missing. Times are rounded down to 5 minutes. Their authors’ identity has not been checked.',
    columns: { number: 'No.', reason: 'Reason', time: 'Approximate time', distance: 'Distance', vehicle: 'Vehicle' },
  },
  contacts: {
    title: 'Contact details of others',
    note: 'Each person gave these to the reporter. They have not been checked.',
    witness: 'A witness',
    reporter: 'Another reporter',
    matchAuthor: 'Author of matching report {{number}}',
  },
  record: {
    title: 'Record',
    received: 'Recorded by Sightline',
    started: 'Recorded on the phone',
    edited: 'Last edited',
    never: 'Never',
    exported: 'Document made',
  },
  verification: {
    title: 'Record and verification',
    explanation:
      'Scan the code or open the address to see when Sightline received this report, whether it was edited, each photo’s checksum and how many others came forward. No account is needed.',
  },
  declaration: {
    title: 'Declaration',
    text: 'My account of the incident on {{time}} is true to the best of my knowledge and belief. I understand that knowingly making a false statement may be an offence.',
    placeAndDate: 'Place and date',
    signature: 'Signature',
  },
};
