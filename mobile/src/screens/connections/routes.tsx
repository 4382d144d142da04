import type { ReactElement } from 'react';

export type ConnectionRoutes = { CalendarConnections: undefined };

export const CONNECTION_LINKS = {};

export function renderConnectionScreens(): ReactElement {
  return <></>;
}
