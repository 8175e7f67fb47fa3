export const signIn = {
  welcome: {
    title: 'Bei Sightline anmelden',
    message:
      'Statt eines Passworts bekommst du einen Code per E-Mail. Wenn du neu bist, legen wir dabei dein Konto an.',
  },
  expired: {
    title: 'Bitte melde dich erneut an',
    message:
      'Dieses Handy wurde abgemeldet. Darauf ist nichts verloren gegangen. Sofern du dein Konto nicht gelöscht hast, machst du mit derselben Adresse weiter, wo du warst.',
  },
  code: {
    title: 'Schau in dein Postfach',
    message: 'Wir haben dir einen 6-stelligen Code geschickt. Er gilt 10 Minuten.',
  },
  emailLabel: 'E-Mail-Adresse',
  emailPlaceholder: 'name@example.org',
  sendCode: 'Code senden',
  changeEmail: 'Ändern',
  codeDigit: 'Ziffer des Codes',
  codeIncomplete: 'Gib alle 6 Ziffern des Codes ein.',
  submit: 'Anmelden',
  resendCountdown: 'Neuer Code in 0:{{seconds}} möglich',
  resendCode: 'Neuen Code senden',
  codeResent: 'Neuer Code gesendet',
  privacyNote: 'Andere sehen nie, wer du bist oder wo genau du warst.',
};
