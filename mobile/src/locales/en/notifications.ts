export const notifications = {
  title: 'Notifications',
  today: 'Today',
  earlier: 'Earlier',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'Nothing new yet',
  emptyMessage: 'Matches, witness statements and contact requests for your reports appear here.',
  permissionTitle: 'Notifications are turned off',
  permissionMessage:
    'Allow them to hear about matches and witnesses while Sightline is closed. Everything still appears in the app.',
  allow: 'Allow notifications',
  plate: { title: 'Same plate reported', message: 'Someone else reported the vehicle in {{caseNumber}}.' },
  proximity: { title: 'Nearby, same time', message: 'Another incident was reported close to {{caseNumber}}.' },
  offer: { title: 'A witness came forward', message: 'Read their statement on {{caseNumber}}.' },
  request: {
    title: 'Contact request',
    message_one: 'Someone would like to get in touch. {{count}} day left to answer.',
    message_other: 'Someone would like to get in touch. {{count}} days left to answer.',
    closedMessage: 'Someone asked to get in touch.',
  },
  accepted: { title: 'Contact request accepted', message: "You can now see each other's contact details." },
};
