import type { ReactElement } from 'react';

export type MessageRoutes = Record<never, never>;

export const MESSAGE_LINKS = {};

export function renderMessageScreens(): ReactElement {
  return <></>;
}
