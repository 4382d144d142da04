import type { ReactElement } from 'react';

export type TeamRoutes = Record<never, never>;

export const TEAM_LINKS = {};

export function renderTeamScreens(): ReactElement {
  return <></>;
}
