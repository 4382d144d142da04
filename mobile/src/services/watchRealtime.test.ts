import { EventEmitter } from 'node:events';
import { focusManager } from '@tanstack/react-query';
import { watchRealtime } from './watchRealtime';

function createSocket() {
  const state = { connected: true, active: true, connect: jest.fn(), disconnect: jest.fn() };
  return Object.assign(new EventEmitter(), state);
}

let mockSocket = createSocket();
jest.mock('socket.io-client', () => ({ io: () => mockSocket }));

const onChange = jest.fn();
const onThreadChange = jest.fn();
let stopWatching: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  focusManager.setFocused(true);
  mockSocket = createSocket();
  stopWatching = watchRealtime({
    token: 'token',
    businessId: 'business',
    onChange,
    onThreadChange,
  });
});
afterEach(() => stopWatching());

it.each([
  [true, 0],
  [false, 2],
])('with connected %s, polls %i times in a minute', (isConnected, expectedCount) => {
  mockSocket.connected = isConnected;

  jest.advanceTimersByTime(60_000);

  expect(onChange).toHaveBeenCalledTimes(expectedCount);
});

it('refetches on reconnecting', () => {
  mockSocket.emit('connect');

  expect(onChange).toHaveBeenCalledTimes(1);
});

it('refetches on returning to the foreground', () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(onChange).toHaveBeenCalledTimes(1);
});

it('reconnects when the server closes the socket', () => {
  mockSocket.emit('disconnect', 'io server disconnect');

  expect(mockSocket.connect).toHaveBeenCalledTimes(1);
});

it('repeats a refused handshake at the next poll', () => {
  Object.assign(mockSocket, { connected: false, active: false });

  jest.advanceTimersByTime(30_000);

  expect(mockSocket.connect).toHaveBeenCalledTimes(1);
});

it('reports the messages of the selected business only', () => {
  mockSocket.emit('message:new', { businessId: 'other', guestId: 'lee' });
  mockSocket.emit('message:new', { businessId: 'business', guestId: 'dana' });

  expect(onThreadChange.mock.calls).toEqual([['dana']]);
});
