const DAY_MS = 86_400_000;

export function getTimestampInDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export function buildPage(items, overrides = {}) {
  return { items, nextCursor: null, ...overrides };
}

export function buildUser(overrides = {}) {
  return {
    id: 'user-1',
    pseudonym: 'Cyclist-4821',
    createdAt: '2027-01-01T08:00:00Z',
    notifyMatches: true,
    notifyAppeals: true,
    appealRadiusKm: 5,
    pushEnabled: true,
    ...overrides,
  };
}

export function buildReport(overrides = {}) {
  return {
    id: 'report-1',
    caseNumber: '270106-7K2QM',
    status: 'active',
    idempotencyKey: null,
    occurredAt: '2027-01-06T17:42:00+01:00',
    lat: 52.52,
    lng: 13.405,
    description: 'Van overtook me with about 30 cm to spare.',
    vehicleType: 'van',
    vehicleColour: 'white',
    hasPlate: false,
    plateVersion: 0,
    shareDescriptionWithMatches: false,
    seekWitnesses: false,
    appealStatus: 'none',
    appealClosesAt: null,
    matchCount: 0,
    offerCount: 0,
    photos: [],
    voiceAttachments: [],
    hasVerificationLink: false,
    createdAt: '2027-01-06T16:45:00Z',
    updatedAt: '2027-01-06T16:45:00Z',
    contentEditedAt: null,
    editableUntil: getTimestampInDays(27),
    ...overrides,
  };
}

export function buildMatch(overrides = {}) {
  return {
    id: 'match-1',
    reportId: 'report-1',
    reason: 'plate',
    createdAt: '2027-01-06T16:45:00Z',
    contactRequestId: null,
    occurredAt: '2026-12-28T07:05:00Z',
    distanceBand: 'over_300_m',
    vehicleType: 'van',
    vehicleColour: 'white',
    description: null,
    ...overrides,
  };
}

export function buildNotification(overrides = {}) {
  return {
    id: 'notification-1',
    type: 'match',
    refId: 'match-1',
    read: false,
    createdAt: getTimestampInDays(0),
    reportId: 'report-1',
    caseNumber: '270106-7K2QM',
    matchReason: 'plate',
    expiresAt: null,
    ...overrides,
  };
}
