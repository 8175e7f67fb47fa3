export const home = {
  title: 'My reports',
  incidentCount_one: '{{count}} incident',
  incidentCount_other: '{{count, number}} incidents',
  recordIncident: 'Record incident',
  dictate: 'Dictate',
  emptyTitle: 'No incidents yet',
  emptyMessage: 'If someone puts you in danger, record it here. We tell you when others report the same vehicle.',
  matchCount_one: '{{count}} match',
  matchCount_other: '{{count}} matches',
  witnessCount_one: '{{count}} witness',
  witnessCount_other: '{{count}} witnesses',
};
