import type { ReactElement } from 'react';
import { FilterChips } from '@/components/FilterChips';
import { useMembership } from '@/hooks/useAccount';
import { useMembers } from '@/services/memberService';

export const ALL_MEMBERS = 'all';

interface MemberFilterProps {
  /** A user id, or ALL_MEMBERS. */
  member: string;
  onChange: (member: string) => void;
}

export function MemberFilter({ member, onChange }: MemberFilterProps): ReactElement {
  const { data: members = [] } = useMembers();
  const ownUserId = useMembership().userId;
  const options = [
    { value: ALL_MEMBERS, label: 'Everyone' },
    { value: ownUserId, label: 'You' },
    ...members
      .filter(({ userId }) => userId !== ownUserId)
      .map(({ userId, displayName }) => ({ value: userId, label: displayName })),
  ];
  return <FilterChips label="Team member" options={options} value={member} onChange={onChange} />;
}
