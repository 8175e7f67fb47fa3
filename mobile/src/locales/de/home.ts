export const home = {
  title: 'Meldungen',
  incidentCount_one: '{{count}} Vorfall',
  incidentCount_other: '{{count, number}} Vorfälle',
  recordIncident: 'Vorfall erfassen',
  dictate: 'Diktieren',
  emptyTitle: 'Noch keine Vorfälle',
  emptyMessage:
    'Wenn dich jemand gefährdet, halte es hier fest. Wir sagen dir Bescheid, wenn andere dasselbe Fahrzeug melden.',
  matchCount_one: '{{count}} Treffer',
  matchCount_other: '{{count}} Treffer',
  witnessCount_one: '{{count}} Aussage',
  witnessCount_other: '{{count}} Aussagen',
};
