export const moderation = {
  title: 'Flag or block',
  flag: {
    appeal: 'Flag this appeal',
    match: 'Flag their report',
    offer: 'Flag this statement',
    contact_request: 'Flag this request',
  },
  flagHint: 'A moderator checks it. The other person is not told.',
  reasonTitle: 'What is wrong with it?',
  reasons: {
    abusive: 'Abusive or threatening',
    personal_data: 'Reveals who someone is',
    false_report: 'False or misleading',
    spam: 'Spam',
    other: 'Something else',
  },
  flagged: 'Flagged. Thank you.',
  block: 'Block this person',
  blockHint: 'Stops their statements and contact requests.',
  blockTitle: 'Block this person?',
  blockEffects: {
    appeal: 'You will no longer see this appeal.',
    match: 'You will no longer see this match.',
    offer: 'You will lose this statement and its photos.',
    contact_request: 'You will no longer see this request or any contact detail in it.',
  },
  blockMessage:
    '{{effect}} New statements and contact requests from this person will not reach you. They are not told. This cannot be undone.',
  blockConfirm: 'Block',
  blocked: 'Blocked',
};
