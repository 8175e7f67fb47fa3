export { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
export { createFakePushGateway } from './pushGateway';
export { createWav, RECORDING_FORMAT } from './wav';
