import { getTimestampInDays } from './factories';

export const STATEMENT = 'I was waiting at the lights. The car did not indicate.';

/** By default, 0.6 km north of the fake device. */
export function buildAppeal(overrides = {}) {
  return {
    id: 'appeal-1',
    occurredAt: '2027-01-09T07:10:00Z',
    cellLat: 52.5254,
    cellLng: 13.405,
    vehicleType: 'car',
    vehicleColour: 'black',
    description: 'Turned across the cycle lane.',
    isOwn: false,
    ownOfferId: null,
    ...overrides,
  };
}

function buildOffer() {
  return {
    id: 'offer-1',
    statement: STATEMENT,
    photos: [],
    status: 'offered',
    contactRequestId: null,
    createdAt: '2027-01-09T09:00:00Z',
  };
}

export function buildOwnOffer(overrides = {}) {
  const { id, occurredAt, vehicleType, vehicleColour } = buildAppeal();
  return { ...buildOffer(), appeal: { id, occurredAt, vehicleType, vehicleColour, isOpen: true }, ...overrides };
}

export function buildReceivedOffer(overrides = {}) {
  return { ...buildOffer(), reportId: 'report-1', witnessNumber: 1, ...overrides };
}

export function buildContactRequest(overrides = {}) {
  return {
    id: 'request-1',
    direction: 'incoming',
    status: 'pending',
    otherParty: 'matched_reporter',
    matchId: 'match-1',
    offerId: null,
    reportId: 'report-1',
    caseNumber: '270106-7K2QM',
    ownDetail: null,
    otherDetail: null,
    createdAt: getTimestampInDays(-1),
    expiresAt: getTimestampInDays(13),
    ...overrides,
  };
}
