import type { ReactElement } from 'react';

export type AvailabilityRoutes = { Availability: undefined };

export const AVAILABILITY_LINKS = {};

export function renderAvailabilityScreens(): ReactElement {
  return <></>;
}
