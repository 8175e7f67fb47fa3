export const pdf = {
  title: 'Meldung eines Verkehrsvorfalls',
  caseNumber: 'Sightline-Fallnummer',
  notUploaded: 'Noch nicht hochgeladen',
  pendingNotice:
    'Diese Meldung war bei Erstellung des Dokuments noch nicht hochgeladen. Sie hat keine Fallnummer, und die Zeiten stammen vom Mobiltelefon der meldenden Person.',
  notRecorded: 'Nicht erfasst',
  none: 'Bei Erstellung dieses Dokuments lagen keine vor.',
  received: 'Eingegangen {{time}}',
  reporter: { title: 'Meldende Person', name: 'Vor- und Nachname', address: 'Anschrift', phone: 'Telefon' },
  incident: {
    title: 'Zeit und Ort',
    time: 'Datum und Ortszeit',
    coordinates: 'Koordinaten',
    coordinatesValue: '{{coordinates}} (Breite, Länge; WGS 84)',
    landmark: 'Straße oder Ortsangabe',
  },
  vehicle: {
    title: 'Fahrzeug und fahrende Person',
    plate: 'Kennzeichen',
    description: 'Fahrzeug',
    driver: 'Personenbeschreibung',
  },
  descriptionTitle: 'Schilderung des Vorfalls',
  exhibits: {
    title: 'Lichtbilder',
    note: 'Verkleinerte Kopien. Die meldende Person kann die genannten Dateien vorlegen; eine Prüfsumme bezieht sich auf die Datei.',
    label: 'Anlage {{number}}',
  },
  transcripts: {
    title: 'Transkripte der Sprachaufnahmen',
    note: 'Per Spracherkennung auf dem Mobiltelefon der meldenden Person erstellt. Sie können Fehler enthalten.',
    label: 'Aufnahme {{number}}',
    duration: 'Dauer {{duration}} Min.',
    missing: 'Zu dieser Aufnahme gibt es kein Transkript.',
  },
  statements: {
    title: 'Zeugenaussagen',
    note: 'Von anderen Personen über Sightline abgegeben; ihre Identität wurde nicht geprüft. Kontaktdaten im Text erscheinen als •••.',
    label: 'Zeugin/Zeuge {{number}}',
    photoLabel: 'Anlage Z{{witnessNumber}}.{{number}}',
  },
  matches: {
    title: 'Übereinstimmende Meldungen anderer',
    note: 'Meldungen mit demselben Kennzeichen binnen 30 Tagen oder, wenn ein Kennzeichen fehlt, innerhalb von 300 m und 15 Minuten. Zeiten sind auf 5 Minuten abgerundet. Die Identität der Meldenden wurde nicht geprüft.',
    columns: { number: 'Nr.', reason: 'Grund', time: 'Ungefähre Zeit', distance: 'Entfernung', vehicle: 'Fahrzeug' },
  },
  contacts: {
    title: 'Kontaktdaten anderer',
    note: 'Diese Angaben wurden der meldenden Person von den Betreffenden mitgeteilt. Sie wurden nicht geprüft.',
    witness: 'Zeugin/Zeuge',
    reporter: 'Weitere meldende Person',
    matchAuthor: 'Person zu Meldung Nr. {{number}}',
  },
  record: {
    title: 'Erfassung',
    received: 'Bei Sightline eingegangen',
    started: 'Auf dem Gerät erfasst',
    edited: 'Zuletzt geändert',
    never: 'Nie',
    exported: 'Dokument erstellt',
  },
  verification: {
    title: 'Erfassung und Überprüfung',
    explanation:
      'Scannen Sie den Code oder öffnen Sie die Adresse. Dort sehen Sie, wann die Meldung bei Sightline einging, ob sie geändert wurde, die Prüfsumme jedes Fotos und wie viele andere sich gemeldet haben. Ein Konto ist nicht nötig.',
  },
  declaration: {
    title: 'Erklärung',
    text: 'Ich versichere, dass ich meine Angaben zum Vorfall am {{time}} nach bestem Wissen wahrheitsgemäß gemacht habe. Mir ist bekannt, dass wissentlich falsche Angaben strafbar sein können.',
    placeAndDate: 'Ort und Datum',
    signature: 'Unterschrift',
  },
};
