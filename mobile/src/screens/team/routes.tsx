import type { ReactElement } from 'react';

export type TeamRoutes = { Team: undefined };

export const TEAM_LINKS = {};

export function renderTeamScreens(): ReactElement {
  return <></>;
}
