import type { PushGateway } from '../PushGateway';

/** The gateway of a build without a push service: it has no token and delivers nothing. */
export const nullPushGateway: PushGateway = {
  register: () => Promise.resolve(null),
  onMessage: () => () => undefined,
  send: () => Promise.resolve(),
};
