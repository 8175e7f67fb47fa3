import { EventEmitter } from 'node:events';

let latestSocket;

export function createSocketMock() {
  latestSocket = Object.assign(new EventEmitter(), { connect: jest.fn(), disconnect: jest.fn() });
  return latestSocket;
}

/** The app's socket. `emit` on it stands for an event from the server. */
export function getSocket() {
  return latestSocket;
}
