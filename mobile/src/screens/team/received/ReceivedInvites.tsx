import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { QueryView } from '@/components/query/QueryView';
import { useAccount } from '@/hooks/useAccount';
import { useReceivedInvites } from '@/services/inviteService';
import { InviteCard } from './InviteCard';

function InviteCards(): ReactElement {
  const invitesQuery = useReceivedInvites();
  return (
    <QueryView query={invitesQuery} subject="your invites" skeletonHeights={[130]}>
      {(invites) => invites.map((invite) => <InviteCard key={invite.id} invite={invite} />)}
    </QueryView>
  );
}

/** The user's pending invites, for Home. It needs no selected business. */
export function ReceivedInvites(): ReactElement | null {
  const navigation = useNavigation();
  const { user, hasPendingInvite } = useAccount();
  if (!hasPendingInvite) return null;
  if (user.emailVerified) return <InviteCards />;
  return (
    <Banner
      tone="info"
      icon="mail-unread"
      title="You’re invited to a team"
      message="Verify your email to see the invite."
      action={{ label: 'Verify', onPress: () => navigation.navigate('VerifyEmail') }}
    />
  );
}
