export const report = {
  title: 'Meldung',
  goneTitle: 'Diese Meldung wurde gelöscht',
  copyCaseNumber: 'Fallnummer kopieren',
  mapLabel: 'Karte mit dem Ort des Vorfalls',
  plateOnAnotherPhone: 'Kennzeichen auf anderem Handy gespeichert',
  statuses: { none: 'Erfasst', open: 'Aufruf läuft', closed: 'Aufruf beendet' },
  edit: 'Bearbeiten',
  export: 'Polizei-Export',
  sharedView: 'Was andere sehen',
  descriptionShared: 'Treffer zeigen deine Beschreibung',
  descriptionNotShared: 'Treffer zeigen deine Beschreibung nicht',
  delete: 'Meldung löschen',
  deleteTitle: 'Diese Meldung löschen?',
  deleteMessage:
    'Fotos, angehängte Aufnahmen, Treffer, Zeugenaussagen und ausgetauschte Kontaktdaten werden mit gelöscht. Das lässt sich nicht rückgängig machen.',
  deleted: 'Meldung gelöscht',
};
