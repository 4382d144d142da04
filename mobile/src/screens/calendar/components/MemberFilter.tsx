import type { ReactElement } from 'react';
import { FilterChips } from '@/components/FilterChips';
import { useMembers } from '@/services/memberService';

export const ALL_MEMBERS = 'all';

interface MemberFilterProps {
  /** A user id, or ALL_MEMBERS. */
  member: string;
  onChange: (member: string) => void;
}

export function MemberFilter({ member, onChange }: MemberFilterProps): ReactElement {
  const { data: members = [] } = useMembers();
  const options = [
    { value: ALL_MEMBERS, label: 'Everyone' },
    ...members.map(({ userId, displayName }) => ({ value: userId, label: displayName })),
  ];
  return <FilterChips label="Team member" options={options} value={member} onChange={onChange} />;
}
