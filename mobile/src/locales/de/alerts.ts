export const alerts = {
  channelName: 'Treffer, Zeugen und Aufrufe',
  match: { title: 'Neuer Treffer', body: 'Eine andere Meldung passt zu einer von deinen.' },
  witness_offer: { title: 'Neue Zeugenaussage', body: 'Öffne Sightline, um die Aussage zu lesen.' },
  contact_request: { title: 'Kontaktanfrage', body: 'Jemand möchte Kontakt aufnehmen.' },
  contact_accepted: { title: 'Kontaktanfrage angenommen', body: 'Ihr könnt jetzt Kontakt aufnehmen.' },
  appeal: { title: 'Zeugenaufruf in deiner Nähe', body: 'Hast du gesehen, was passiert ist?' },
};
