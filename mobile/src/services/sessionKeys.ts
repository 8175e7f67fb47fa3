/** In the secure store. */
export const TOKEN_KEY = 'session.token';
export const UNREVOKED_TOKEN_KEY = 'session.unrevokedToken';

/** In the key-value store. */
export const USER_ID_KEY = 'session.userId';
export const ONBOARDING_KEY = 'onboarding.isComplete';
