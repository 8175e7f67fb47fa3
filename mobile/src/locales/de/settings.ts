export const settings = {
  title: 'Einstellungen',
  privacySection: 'Datenschutz',
  accountSection: 'Konto',
  contactOperator: 'Schreib uns',
  version: 'Sightline {{version}}',
  pseudonym: {
    title: 'Pseudonym',
    subtitle: 'Dein Pseudonym. Nur du siehst es.',
    label: 'Dein Pseudonym',
    hint: 'Nur du siehst es. Es steht nicht in deinen Meldungen, Aussagen oder PDFs.',
    invalidLength: 'Verwende {{min}} bis {{max}} Zeichen.',
    save: 'Speichern',
    saved: 'Pseudonym gespeichert',
    discard: 'Verwerfen',
    discardTitle: 'Neues Pseudonym verwerfen?',
    discardMessage: 'Du hast es noch nicht gespeichert.',
  },
  alerts: {
    section: 'Mitteilungen',
    all: 'Mitteilungen erhalten',
    matches: 'Treffer',
    appeals: 'Aufrufe in der Nähe',
    radius: 'Umkreis',
    radiusValue: '{{radiusKm}} km',
    decreaseRadius: 'Umkreis verkleinern',
    increaseRadius: 'Umkreis vergrößern',
    delayNote:
      'Ist Sightline geschlossen, kann dein Handy Mitteilungen verzögern, manchmal um Stunden. Treffer, Aussagen und Kontaktanfragen findest du immer in der App.',
  },
  dataExport: {
    title: 'Meine Daten exportieren',
    subtitle: 'Alles von unserem Server als ZIP',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message: 'Deine Kennzeichen und Sprachnotizen bleiben für die nächste Anmeldung auf diesem Handy.',
    unsentWarning_one:
      '1 Meldung ist noch nicht vollständig gesendet. Sie bleibt auf diesem Handy und lässt sich erst senden, wenn du dich hier mit derselben Adresse wieder anmeldest.',
    unsentWarning_other:
      '{{count}} Meldungen sind noch nicht vollständig gesendet. Sie bleiben auf diesem Handy und lassen sich erst senden, wenn du dich hier mit derselben Adresse wieder anmeldest.',
    confirm: 'Jetzt abmelden',
  },
  signOutOthers: {
    action: 'Andere Geräte abmelden',
    title: 'Andere Geräte abmelden?',
    message: 'Hier bleibst du angemeldet. Jedes andere Gerät braucht für dein Konto einen neuen Code.',
    confirm: 'Geräte abmelden',
    done: 'Andere Geräte abgemeldet',
  },
  deletion: {
    title: 'Konto löschen',
    warning: 'Die Löschung gilt sofort und lässt sich nicht rückgängig machen.',
    itemsSection: 'Das wird gelöscht',
    items: {
      reports: {
        title: 'Alle deine Meldungen',
        message: 'Mit Fotos, Aufnahmen, Treffern und Aussagen. Prüflinks funktionieren nicht mehr.',
      },
      statements: {
        title: 'Was du mit anderen geteilt hast',
        message: 'Deine eigenen Aussagen und die Kontaktdaten, die du geteilt hast.',
      },
      phone: {
        title: 'Deine Daten auf diesem Handy',
        message: 'Entwürfe, Kennzeichen, Sprachnotizen und die Schlüssel zu deinen Aufnahmen.',
      },
    },
    exportSection: 'Vorher eine Kopie sichern',
    exportNote:
      'Die ZIP-Datei enthält keine Kennzeichen, und Aufnahmen sind darin verschlüsselt. Um sie zu behalten, öffne jede Meldung und exportiere sie für die Polizei.',
    action: 'Mein Konto löschen',
    confirmTitle: 'Dein Konto löschen?',
    confirmMessage: 'Alle deine Meldungen, Aussagen, Entwürfe und Sprachnotizen gehen endgültig verloren.',
    confirm: 'Alles löschen',
    done: 'Konto gelöscht',
  },
  privacy: {
    title: 'Was andere sehen',
    sections: {
      hidden: 'Das zeigen wir anderen nie',
      shared: 'Was sie wann sehen',
      risks: 'Was sie herausfinden könnten',
      stored: 'Wo deine Daten liegen',
    },
    topics: {
      identity: { title: 'Wer du bist', message: 'Weder deine Anmeldeadresse noch dein Pseudonym.' },
      position: { title: 'Wo und wann genau', message: 'Orte und Zeiten sind für andere immer gerundet.' },
      evidence: {
        title: 'Deine Beweise',
        message: 'Kennzeichen, Fallnummer, Fotos, Aufnahmen und Transkripte deiner Meldungen.',
      },
      match: {
        title: 'Bei einem Treffer',
        message:
          'Die andere Person sieht das Fahrzeug, die Zeit auf 5 Minuten genau und eine grobe Entfernung. Deine Beschreibung sieht sie nur, wenn du es erlaubst.',
      },
      appeal: {
        title: 'Wenn du Zeugen suchst',
        message:
          'Alle mit einem Konto, auch die Person am Steuer, können deine Beschreibung, das Fahrzeug, die Zeit auf 5 Minuten genau und ein Gebiet von 200 m sehen.',
      },
      statement: {
        title: 'Wenn du aussagst',
        message:
          'Die meldende Person sieht deine Aussage, deren Fotos und wann du sie gesendet hast, und kann sie der Polizei geben.',
      },
      contact: {
        title: 'Wenn ihr beide Kontakt wollt',
        message: 'Ihr seht jeweils die eine E-Mail-Adresse oder Telefonnummer, die die andere Seite gewählt hat.',
      },
      driver: {
        title: 'Wenn die Person am Steuer Sightline nutzt',
        message:
          'Meldet sie ihr eigenes Kennzeichen, erfährt sie, dass es gemeldet wurde, und die ungefähre Zeit. Mit mehreren Meldungen lässt sich der Ort eingrenzen.',
      },
      content: {
        title: 'Aus deinen Texten und Fotos',
        message:
          'E-Mail-Adressen und Rufnummern blenden wir aus, in Meldungen auch Kennzeichen. Namen und Anschriften erkennen wir nicht, lass sie also weg. Ein Foto zu einer Aussage zeigt, wo du standest.',
      },
      server: {
        title: 'Auf unserem Server',
        message:
          'Deine Meldungen mit genauem Ort, Fotos und Transkripten, die wir als Betreiber lesen können. Von Kennzeichen und deiner Anmeldeadresse speichern wir nur einen Prüfwert, der ohne unseren geheimen Schlüssel nichts verrät.',
      },
      phone: {
        title: 'Nur auf diesem Handy',
        message:
          'Lesbare Kennzeichen, deine Angaben für die Polizei, Sprachnotizen bis zum Anhängen und die Schlüssel zu angehängten Aufnahmen.',
      },
      maps: {
        title: 'Karten und Aufrufe in der Nähe',
        message:
          'Karten kommen von Google, das dabei erfährt, welches Gebiet du ansiehst. Für Aufrufe erhalten wir deinen Standort auf etwa 1 km gerundet und speichern ihn nicht.',
      },
    },
  },
};
