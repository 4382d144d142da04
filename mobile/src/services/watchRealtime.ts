import { focusManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { buildServerUrl } from './apiClient';

const POLL_INTERVAL_MS = 30_000;

interface SocketEvent {
  businessId: string;
  guestId: string;
}

interface RealtimeOptions {
  token: string;
  businessId: string | null;
  /** Any data may be out of date. */
  onChange: () => void;
  onThreadChange: (guestId: string) => void;
}

/** Reports changes on the server: by socket, or by polling while disconnected. Returns a cleanup. */
export function watchRealtime(options: RealtimeOptions): () => void {
  const { token, businessId, onChange, onThreadChange } = options;
  // HTTP long polling would need sticky sessions between server processes.
  const socket = io(buildServerUrl('/'), { auth: { token }, transports: ['websocket'] });

  socket.on('connect', onChange);
  socket.on('disconnect', (reason) => {
    // The server disconnects when access changes, and socket.io does not reconnect after that.
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', () => {
    // The server refused the handshake. A refetch finds out whether the session has ended.
    if (!socket.active) onChange();
  });
  socket.on('booking:changed', (event: SocketEvent) => {
    if (event.businessId === businessId) onChange();
  });
  for (const eventName of ['message:new', 'message:changed']) {
    socket.on(eventName, (event: SocketEvent) => {
      if (event.businessId === businessId) onThreadChange(event.guestId);
    });
  }

  const pollTimer = setInterval(() => {
    if (socket.connected || !focusManager.isFocused()) return;
    onChange();
    if (!socket.active) socket.connect();
  }, POLL_INTERVAL_MS);
  const removeFocusListener = focusManager.subscribe((isFocused) => {
    if (isFocused) onChange();
  });

  return (): void => {
    clearInterval(pollTimer);
    removeFocusListener();
    socket.disconnect();
  };
}
