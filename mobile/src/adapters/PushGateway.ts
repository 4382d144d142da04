export interface PushPayload {
  title: string;
  body: string;
}

export type PushListener = (payload: PushPayload) => void;

/** The boundary to a push service. The app works without one. */
export interface PushGateway {
  /** Resolves with the device's token, or null when push is refused or unavailable. */
  register: () => Promise<string | null>;
  /** Returns a function that removes the listener. */
  onMessage: (listener: PushListener) => () => void;
  send: (userId: string, payload: PushPayload) => Promise<void>;
}
