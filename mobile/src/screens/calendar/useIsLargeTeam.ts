import { usePermission } from '@/hooks/useAccount';
import { listGuideCandidates } from '@/screens/team/crew/crew';
import { useMembers } from '@/services/memberService';

const MAX_GUIDES_PER_COLUMN = 2;

/** Whether the user sees more guides than fit side by side in a day column of the week grid. */
export function useIsLargeTeam(): boolean {
  const canViewTeam = usePermission('viewAllBookings');
  const { data: members = [] } = useMembers();
  return canViewTeam && listGuideCandidates(members).length > MAX_GUIDES_PER_COLUMN;
}
