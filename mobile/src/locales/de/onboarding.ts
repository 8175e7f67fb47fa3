export const onboarding = {
  pages: {
    record: {
      title: 'In Sekunden erfasst',
      message: 'Notiere das Kennzeichen, mach Fotos oder sag einfach, was passiert ist. Das geht auch offline.',
    },
    match: {
      title: 'Finde Zeugen',
      message: 'Frag in der Nähe, wer es gesehen hat, und erfahre, wenn andere das Fahrzeug melden.',
    },
    anonymity: {
      title: 'Bleib anonym',
      message: 'Andere sehen nie, wer du bist oder wo genau du warst. Kontakt gibt es nur, wenn ihr beide zustimmt.',
    },
  },
  pagePosition: 'Seite {{number}} von {{total}}',
  next: 'Weiter',
  skip: 'Überspringen',
  setupTitle: 'Kurz einrichten',
  setupMessage: 'Entscheide jetzt, damit dich am Straßenrand keine Abfrage aufhält. Alles ist freiwillig.',
  permissions: {
    location: {
      title: 'Standort',
      purpose: 'Trägt ein, wo es passiert ist.',
      denied: 'Du kannst den Ort auf der Karte wählen.',
    },
    microphone: {
      title: 'Mikrofon',
      purpose: 'Sprechen statt tippen.',
      denied: 'Du kannst auch tippen.',
    },
    notifications: {
      title: 'Mitteilungen',
      purpose: 'Bei Treffern und Aussagen.',
      denied: 'Du siehst sie weiter in der App.',
    },
  },
  allow: 'Erlauben',
  allowed: 'Erlaubt',
  speechModel: {
    title: 'Sprachmodell',
    purpose: 'Macht auf diesem Handy aus Sprache Text.',
    download: 'Laden',
    requested: 'Angefordert',
    ready: 'Bereit',
  },
  finish: 'Fortfahren',
};
