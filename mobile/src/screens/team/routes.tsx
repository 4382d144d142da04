import type { ReactElement } from 'react';
import { EDITOR_OPTIONS, Stack } from '@/navigation/Stack';
import { NewInviteScreen } from './NewInviteScreen';
import { TeamScreen } from './TeamScreen';

export type TeamRoutes = { Team: undefined; NewInvite: undefined };

export const TEAM_LINKS = { Team: 'team' };

export function renderTeamScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="NewInvite" component={NewInviteScreen} options={EDITOR_OPTIONS} />
    </>
  );
}
