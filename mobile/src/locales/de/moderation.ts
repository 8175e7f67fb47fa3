export const moderation = {
  title: 'Melden oder blockieren',
  flag: {
    appeal: 'Aufruf melden',
    match: 'Inhalt melden',
    offer: 'Aussage melden',
    contact_request: 'Anfrage melden',
  },
  flagHint: 'Die Moderation prüft das. Die andere Person erfährt nichts davon.',
  reasonTitle: 'Was stimmt nicht?',
  reasons: {
    abusive: 'Beleidigend oder bedrohlich',
    personal_data: 'Verrät, wer jemand ist',
    false_report: 'Falsch oder irreführend',
    spam: 'Spam',
    other: 'Etwas anderes',
  },
  flagged: 'Gemeldet. Danke.',
  block: 'Person blockieren',
  blockHint: 'Stoppt ihre Aussagen und Kontaktanfragen.',
  blockTitle: 'Diese Person blockieren?',
  blockEffects: {
    appeal: 'Du siehst diesen Aufruf dann nicht mehr.',
    match: 'Du siehst diesen Treffer dann nicht mehr.',
    offer: 'Du verlierst diese Aussage und ihre Fotos.',
    contact_request: 'Du siehst diese Anfrage und die Kontaktdaten darin dann nicht mehr.',
  },
  blockMessage:
    '{{effect}} Neue Aussagen und Kontaktanfragen dieser Person erreichen dich nicht. Sie erfährt nichts davon. Das lässt sich nicht rückgängig machen.',
  blockConfirm: 'Blockieren',
  blocked: 'Blockiert',
};
