export const notifications = {
  title: 'Mitteilungen',
  today: 'Heute',
  earlier: 'Früher',
  unread: 'Ungelesen',
  markAllRead: 'Alle als gelesen markieren',
  emptyTitle: 'Noch nichts Neues',
  emptyMessage: 'Treffer, Zeugenaussagen und Kontaktanfragen zu deinen Meldungen erscheinen hier.',
  permissionTitle: 'Mitteilungen sind ausgeschaltet',
  permissionMessage:
    'Erlaube sie, um auch bei geschlossener App von Treffern und Zeugen zu erfahren. In der App erscheint trotzdem alles.',
  allow: 'Mitteilungen erlauben',
  plate: { title: 'Gleiches Kennzeichen', message: 'Jemand hat das Fahrzeug aus {{caseNumber}} ebenfalls gemeldet.' },
  proximity: {
    title: 'In der Nähe, gleiche Zeit',
    message: 'In der Nähe deines Vorfalls {{caseNumber}} wurde ein weiterer gemeldet.',
  },
  offer: { title: 'Neue Zeugenaussage', message: 'Lies die Aussage zu {{caseNumber}}.' },
  request: {
    title: 'Kontaktanfrage',
    message_one: 'Jemand möchte Kontakt aufnehmen. Noch {{count}} Tag Zeit zum Antworten.',
    message_other: 'Jemand möchte Kontakt aufnehmen. Noch {{count}} Tage Zeit zum Antworten.',
    closedMessage: 'Jemand hat um Kontakt gebeten.',
  },
  accepted: { title: 'Anfrage angenommen', message: 'Ihr seht jetzt gegenseitig eure Kontaktdaten.' },
};
