import { type ReactElement, useState } from 'react';
import { AssignSheet } from '@/screens/team/crew/AssignSheet';
import { isValidCrew } from '@/screens/team/crew/crew';
import { CrewSummaryRow } from '@/screens/team/crew/CrewSummaryRow';
import { useMembers } from '@/services/memberService';
import type { BookingDetail } from '@/types/models';

export function CrewRow({ booking }: { booking: BookingDetail }): ReactElement {
  const { data: members } = useMembers();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canAssign = members !== undefined && booking.allowedActions.includes('assign');
  const needsReassignment = canAssign && !isValidCrew(members, booking);
  const hasChoice = canAssign && (members.length > 1 || needsReassignment);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      <CrewSummaryRow
        guideName={booking.assignedUserName}
        mateName={booking.mateUserName}
        needsReassignment={needsReassignment}
        action={hasChoice ? { label: 'Assign', onPress: openSheet } : undefined}
      />
      {canAssign && isSheetOpen && (
        <AssignSheet booking={booking} members={members} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
