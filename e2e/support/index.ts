export { expect } from '@playwright/test';

export { readSignInCode, type TestAccount } from './accounts';
export { captureScreen } from './captureScreen';
export { configureDevice, evaluateOnDevice, launchApp } from './device';
export { test, type TestUser } from './fixtures';
export { holdRequests, isApiUrl, setAirplaneMode } from './network';
export { uploadPhotos } from './photos';
export { createUniqueEmail, offsetPosition } from './testData';
