import type { PushGateway, PushListener, PushPayload } from '@/adapters/PushGateway';

interface PushSend {
  userId: string;
  payload: PushPayload;
}

interface FakePush extends PushGateway {
  /** The calls of `send`, oldest first. */
  sends: PushSend[];
  /** Simulates a notification that arrives on this device. */
  emitMessage: PushListener;
}

/** A gateway in memory. A `token` of null simulates a user who refuses notifications. */
export function createFakePush(token: string | null = 'fake-push-token'): FakePush {
  const sends: PushSend[] = [];
  const listeners = new Set<PushListener>();
  return {
    sends,
    register: () => Promise.resolve(token),
    onMessage(listener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    send(userId, payload): Promise<void> {
      sends.push({ userId, payload });
      return Promise.resolve();
    },
    emitMessage(payload): void {
      for (const listener of listeners) listener(payload);
    },
  };
}
