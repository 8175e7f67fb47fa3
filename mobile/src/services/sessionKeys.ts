/** In the secure store. */
export const TOKEN_KEY = 'session.token';

/** In the key-value store. */
export const USER_ID_KEY = 'session.userId';
export const ONBOARDING_KEY = 'onboarding.isComplete';
