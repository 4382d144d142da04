import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { Sheet } from '@/components/Sheet';
import { usePermission } from '@/hooks/useAccount';
import { useMembers } from '@/services/memberService';
import { formatDateTime } from '@/utils/formatTime';
import { getTimePart } from '@/utils/localTime';
import { type Crew, findMember, isValidCrew } from './crew';
import { CrewPicker } from './CrewPicker';
import { CrewSummaryRow } from './CrewSummaryRow';

interface CrewFieldProps extends Crew {
  /** A date alone until a time is picked. */
  localStart: string;
  durationMinutes: number;
  onChange: (crew: Crew) => void;
}

/** Picks the crew of a new booking. It is hidden unless the user is the owner of a team. */
export function CrewField({
  localStart,
  durationMinutes,
  onChange,
  ...crew
}: CrewFieldProps): ReactElement | null {
  const canAssign = usePermission('manageAllBookings');
  const { data: members } = useMembers();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!canAssign || !members) return null;
  const isValid = isValidCrew(members, crew);
  if (members.length === 1 && isValid) return null;

  const time = getTimePart(localStart) ? { localStart, durationMinutes } : undefined;
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <ListCard>
        <CrewSummaryRow
          guideName={findMember(members, crew.assignedUserId)?.displayName ?? 'Former member'}
          mateName={findMember(members, crew.mateUserId)?.displayName}
          needsReassignment={!isValid}
          action={{ label: 'Assign', onPress: () => setIsSheetOpen(true) }}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet
          title="Assign crew"
          subtitle={time ? formatDateTime(localStart) : 'Pick a time first to see who’s free'}
          onClose={closeSheet}
        >
          <CrewPicker members={members} crew={crew} time={time} onChange={onChange} />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
