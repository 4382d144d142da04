import type { ReactElement } from 'react';
import { FilterChips } from '@/components/FilterChips';
import { usePermission } from '@/hooks/useAccount';
import { useMembers } from '@/services/memberService';

interface GuidePickerProps {
  userId: string;
  onChange: (userId: string) => void;
}

/** Lets an owner with guides choose whose hours to edit. */
export function GuidePicker({ userId, onChange }: GuidePickerProps): ReactElement | null {
  const canEditAllHours = usePermission('editAllHours');
  const { data: members = [] } = useMembers();
  const options = members
    .filter((member) => member.role !== 'mate')
    .map((member) => ({
      value: member.userId,
      label: member.role === 'owner' ? 'Business hours' : member.displayName,
    }));
  if (!canEditAllHours || options.length < 2) return null;
  return <FilterChips label="Whose hours" options={options} value={userId} onChange={onChange} />;
}
