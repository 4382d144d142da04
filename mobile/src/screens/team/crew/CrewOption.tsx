import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { Pill } from '@/components/Pill';
import { RadioRow } from '@/components/RadioRow';
import { ROLE_LABELS } from '@/constants/roles';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Member } from '@/services/memberService';
import type { Conflict } from '@/types/models';
import { getConflictTitle } from '@/utils/describeConflict';
import { formatSpan } from '@/utils/formatTime';

interface CrewOptionProps {
  member: Member;
  /** Undefined while it is unknown whether the member is free. */
  conflicts: Conflict[] | undefined;
  isSelected: boolean;
  onSelect: () => void;
}

export function CrewOption({ member, conflicts, ...radioProps }: CrewOptionProps): ReactElement {
  const isNarrow = useIsNarrow();
  const conflict = conflicts?.[0];
  const pill = conflict ? (
    <Pill label="Busy" tone="danger" />
  ) : (
    <Pill label="Free" tone="success" />
  );
  return (
    <RadioRow
      {...radioProps}
      title={member.displayName}
      subtitle={
        conflict
          ? `${formatSpan(conflict)}\n${getConflictTitle(conflict)}`
          : ROLE_LABELS[member.role]
      }
      leading={!isNarrow && <Avatar name={member.displayName} />}
      trailing={conflicts && pill}
    />
  );
}
