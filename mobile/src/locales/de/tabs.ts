export const tabs = {
  Home: 'Start',
  Appeals: 'Aufrufe',
  VoiceNotes: 'Notizen',
  Notifications: 'Mitteilungen',
  Settings: 'Einstellungen',
  withUnread: '{{label}}, {{count}} ungelesen',
};
