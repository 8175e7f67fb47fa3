export const dictate = {
  title: 'Diktieren',
  savedTitle: 'Sprachnotiz',
  staysOnPhone: 'Bleibt auf diesem Handy',
  timeLimit: 'von {{duration}}',
  timeLeft: 'noch {{duration}}',
  stop: 'Beenden und speichern',
  hints: {
    starting: 'Mikrofon startet …',
    recording: 'Zum Beenden und Speichern tippen',
    saving: 'Wird gespeichert …',
  },
  liveTranscript: 'Live-Transkript',
  prompt: 'Nenne zuerst das Kennzeichen. Dann das Fahrzeug, wer am Steuer saß und was passiert ist.',
  promptLabel: 'Das ist wichtig',
  audioOnlyTitle: 'Aufnahme ohne Transkript',
  unavailableReasons: {
    unsupported:
      'Dieses Handy kann deine Sprache nicht selbst in Text umwandeln, und wir senden deine Stimme nie an einen Sprachdienst.',
    model_missing: 'Transkripte entstehen auf diesem Handy. Dafür fehlt noch das Sprachmodell für deine Sprache.',
    recognizer_failed:
      'Die Spracherkennung ist nicht gestartet. Prüfe in den Einstellungen deines Handys, ob die Diktierfunktion an ist.',
  },
  noWordsRecognized: 'Es wurden keine Wörter erkannt. Hör dir die Aufnahme zur Kontrolle an.',
  modelMissingTitle: 'Live-Transkript einrichten',
  modelMissingMessage: 'Lade das Sprachmodell einmal. Dann schreibt dein Handy bei neuen Notizen mit, auch offline.',
  downloadModel: 'Modell laden',
  downloadRequested: 'Dein Handy lädt das Sprachmodell. Eventuell wartet es dafür auf WLAN.',
  saved: 'Sprachnotiz gespeichert',
  notPersisted: 'Die Notiz ließ sich nicht speichern. Verwende sie jetzt und gib danach Speicherplatz frei.',
  stopReasons: {
    interruption: 'Die Aufnahme wurde unterbrochen. Alles bis dahin ist gespeichert.',
    time_limit: 'Die Aufnahme hat die Grenze von 10 Minuten erreicht. Alles ist gespeichert.',
  },
  transcriptTooLong:
    'Das ist zu lang für eine Beschreibung. Alles wird eingefügt, damit du selbst kürzen kannst. Die Notiz behält den ganzen Text.',
  attachRecording: 'Auch die Aufnahme anhängen',
  reportIsFull: 'Diese Meldung hat schon 3 Sprachnotizen.',
  insertTranscript: 'In Beschreibung einfügen',
  startReport: 'Meldung beginnen',
  keepForLater: 'Für später behalten',
  failures: {
    permission_denied: {
      title: 'Kein Zugriff aufs Mikrofon',
      message:
        'Sightline braucht das Mikrofon, um dich aufzunehmen. Aufnahmen bleiben auf diesem Handy, bis du sie an eine Meldung anhängst.',
    },
    start_failed: {
      title: 'Das Mikrofon ist belegt',
      message: 'Vielleicht nutzt es gerade ein Anruf oder eine andere App. Versuch es danach noch einmal.',
    },
    empty: { title: 'Nichts aufgenommen', message: 'Die Aufnahme endete, bevor es etwas zu speichern gab.' },
  },
  typeInstead: 'Lieber tippen',
  grantedTitle: 'Das Mikrofon ist bereit',
  startRecording: 'Aufnahme starten',
};
