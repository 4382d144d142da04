import type { ReactElement } from 'react';

export type ConnectionRoutes = Record<never, never>;

export const CONNECTION_LINKS = {};

export function renderConnectionScreens(): ReactElement {
  return <></>;
}
