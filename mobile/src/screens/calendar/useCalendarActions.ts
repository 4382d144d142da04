import { useNavigation } from '@react-navigation/native';
import { usePermission } from '@/hooks/useAccount';
import { findMember, listGuideCandidates } from '@/screens/team/crew/crew';
import { useMembers } from '@/services/memberService';
import type { LocalRange } from '@/utils/localTime';

export interface CalendarActions {
  /** Takes a local date-time, or only a date. Undefined for a role that cannot book. */
  openQuickBook: ((localStart: string) => void) | undefined;
  openBlockEditor: (range: LocalRange) => void;
}

/** Starts a booking or block for `filteredUserId` where the role allows it, else for the user. */
export function useCalendarActions(filteredUserId: string | undefined): CalendarActions {
  const navigation = useNavigation();
  const canBook = usePermission('manageOwnBookings');
  const canAssign = usePermission('manageAllBookings');
  const canBlockOthers = usePermission('manageAllBlocks');
  const { data: members = [] } = useMembers();
  const guide = findMember(listGuideCandidates(members), filteredUserId ?? null);

  function openQuickBook(localStart: string): void {
    const assignedUserId = canAssign ? guide?.userId : undefined;
    navigation.navigate('QuickBook', { localStart, assignedUserId });
  }

  function openBlockEditor(range: LocalRange): void {
    const userId = canBlockOthers ? filteredUserId : undefined;
    navigation.navigate('BlockEditor', { ...range, userId });
  }

  return { openQuickBook: canBook ? openQuickBook : undefined, openBlockEditor };
}
