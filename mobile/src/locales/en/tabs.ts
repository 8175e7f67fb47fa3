export const tabs = {
  Home: 'Home',
  Appeals: 'Appeals',
  VoiceNotes: 'Voice notes',
  Notifications: 'Notifications',
  Settings: 'Settings',
  withUnread: '{{label}}, {{count}} unread',
};
