export const alerts = {
  channelName: 'Matches, witnesses and appeals',
  match: { title: 'New match', body: 'Another report matches one of yours.' },
  witness_offer: { title: 'A witness came forward', body: 'Open Sightline to read their statement.' },
  contact_request: { title: 'Contact request', body: 'Someone would like to get in touch.' },
  contact_accepted: { title: 'Contact request accepted', body: 'You can now get in touch.' },
  appeal: { title: 'Witness appeal near you', body: 'Did you see what happened?' },
};
