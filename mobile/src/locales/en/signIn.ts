export const signIn = {
  welcome: {
    title: 'Sign in to Sightline',
    message: 'We e-mail you a code, so there is no password. If you are new, this creates your account.',
  },
  expired: {
    title: 'Please sign in again',
    message:
      'This phone was signed out. Nothing on it was lost. Unless you deleted your account, use the same address to carry on where you left off.',
  },
  code: {
    title: 'Check your e-mail',
    message: 'We sent a 6-digit code. It works for 10 minutes.',
  },
  emailLabel: 'E-mail address',
  emailPlaceholder: 'name@example.org',
  sendCode: 'Send code',
  changeEmail: 'Change',
  codeDigit: 'Digit of the code',
  codeIncomplete: 'Enter all 6 digits of the code.',
  submit: 'Sign in',
  resendCountdown: 'Send a new code in 0:{{seconds}}',
  resendCode: 'Send a new code',
  codeResent: 'New code sent',
  privacyNote: 'Other people never see who you are or exactly where you were.',
};
