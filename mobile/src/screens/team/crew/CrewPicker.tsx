import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Field } from '@/components/form/Field';
import { RadioCard } from '@/components/RadioCard';
import { RadioRow } from '@/components/RadioRow';
import { describeError } from '@/services/describeError';
import { type AssignmentTime, type Member, useMemberConflicts } from '@/services/memberService';
import type { Conflict } from '@/types/models';
import {
  type Crew,
  hasValidGuide,
  hasValidMate,
  listGuideCandidates,
  listMateCandidates,
  replaceGuide,
} from './crew';
import { CrewOption } from './CrewOption';

interface CrewPickerProps {
  members: Member[];
  crew: Crew;
  /** Without it, the picker does not show who is free. */
  time: AssignmentTime | undefined;
  onChange: (crew: Crew) => void;
}

export function CrewPicker({ members, crew, time, onChange }: CrewPickerProps): ReactElement {
  const { data: memberConflicts, error, refetch } = useMemberConflicts(time);
  const findConflicts = ({ userId }: Member): Conflict[] | undefined =>
    memberConflicts?.find((entry) => entry.userId === userId)?.conflicts;

  return (
    <>
      {error && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title="Couldn’t check who’s free"
          message={describeError(error)}
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      <Field label="Guide" error={hasValidGuide(members, crew) ? undefined : 'Choose a new guide.'}>
        <RadioCard label="Guide">
          {listGuideCandidates(members).map((member) => (
            <CrewOption
              key={member.id}
              member={member}
              conflicts={findConflicts(member)}
              isSelected={member.userId === crew.assignedUserId}
              onSelect={() => onChange(replaceGuide(crew, member.userId))}
            />
          ))}
        </RadioCard>
      </Field>
      <Field
        label="Mate"
        error={hasValidMate(members, crew) ? undefined : 'Choose a new mate, or no mate.'}
      >
        <RadioCard label="Mate">
          <RadioRow
            title="No mate"
            isSelected={crew.mateUserId === null}
            onSelect={() => onChange({ ...crew, mateUserId: null })}
          />
          {listMateCandidates(members, crew).map((member) => (
            <CrewOption
              key={member.id}
              member={member}
              conflicts={findConflicts(member)}
              isSelected={member.userId === crew.mateUserId}
              onSelect={() => onChange({ ...crew, mateUserId: member.userId })}
            />
          ))}
        </RadioCard>
      </Field>
    </>
  );
}
