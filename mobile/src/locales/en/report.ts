export const report = {
  title: 'Report',
  goneTitle: 'This report was deleted',
  copyCaseNumber: 'Copy case number',
  mapLabel: 'Map of where it happened',
  plateOnAnotherPhone: 'Plate saved on another phone',
  statuses: { none: 'Recorded', open: 'Appeal open', closed: 'Appeal closed' },
  edit: 'Edit',
  export: 'Export for the police',
  sharedView: 'What others see',
  descriptionShared: 'Your description is shown on matches',
  descriptionNotShared: 'Your description is not shown on matches',
  delete: 'Delete report',
  deleteTitle: 'Delete this report?',
  deleteMessage:
    'Its photos, attached recordings, matches, witness statements and exchanged contact details are deleted with it. This cannot be undone.',
  deleted: 'Report deleted',
};
