import type { ReactElement } from 'react';

export type AvailabilityRoutes = Record<never, never>;

export const AVAILABILITY_LINKS = {};

export function renderAvailabilityScreens(): ReactElement {
  return <></>;
}
