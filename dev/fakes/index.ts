export { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
export { createWav } from './wav';
