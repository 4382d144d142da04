import type { ReactElement } from 'react';
import { FloatingButton } from '@/components/FloatingButton';
import { ListCard } from '@/components/ListCard';
import { EmptyState } from '@/components/query/EmptyState';
import { QueryView } from '@/components/query/QueryView';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { Section } from '@/components/Section';
import type { ScreenProps } from '@/navigation/types';
import { useInvites } from '@/services/inviteService';
import { useMembers } from '@/services/memberService';
import { InviteRow } from './components/InviteRow';
import { MemberRow } from './components/MemberRow';

export function TeamScreen({ navigation }: ScreenProps<'Team'>): ReactElement {
  const membersQuery = useMembers();
  const invitesQuery = useInvites();
  const team = membersQuery.data &&
    invitesQuery.data && { members: membersQuery.data, invites: invitesQuery.data };
  const teamQuery = {
    data: team,
    error: membersQuery.error ?? invitesQuery.error,
    refetch: (): Promise<unknown> => Promise.all([membersQuery.refetch(), invitesQuery.refetch()]),
  };
  const isEmpty = team?.members.length === 1 && team.invites.length === 0;
  const openNewInvite = (): void => navigation.navigate('NewInvite');

  return (
    <Screen header={<ScreenHeader title="Team" />}>
      <ScrollBody hasFloatingButton>
        {isEmpty && (
          <EmptyState
            scene="offshore"
            title="Bring your team aboard"
            message="Invite guides and mates, then assign them trips. Everyone gets their own sign-in."
            action={{ label: 'Invite someone', onPress: openNewInvite }}
          />
        )}
        <QueryView query={teamQuery} subject="your team" skeletonHeights={[200, 72]}>
          {({ members, invites }) => (
            <>
              <Section title="Members">
                <ListCard>
                  {members.map((member) => (
                    <MemberRow key={member.id} member={member} />
                  ))}
                </ListCard>
              </Section>
              {invites.length > 0 && (
                <Section title="Invites">
                  <ListCard>
                    {invites.map((invite) => (
                      <InviteRow key={invite.id} invite={invite} />
                    ))}
                  </ListCard>
                </Section>
              )}
            </>
          )}
        </QueryView>
      </ScrollBody>
      {team && !isEmpty && <FloatingButton label="Invite" onPress={openNewInvite} />}
    </Screen>
  );
}
