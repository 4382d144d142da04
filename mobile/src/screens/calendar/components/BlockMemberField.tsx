import { type ReactElement, useState } from 'react';
import { Field } from '@/components/form/Field';
import { SelectBox } from '@/components/form/SelectBox';
import { RadioCard } from '@/components/RadioCard';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { useMembership, usePermission } from '@/hooks/useAccount';
import { useMembers } from '@/services/memberService';

const LABEL = 'Who can’t be booked';

interface BlockMemberFieldProps {
  /** Null covers every member. */
  userId: string | null;
  onChange: (userId: string | null) => void;
}

/** Picks whose time a block takes. It is hidden unless the user is the owner of a team. */
export function BlockMemberField({ userId, onChange }: BlockMemberFieldProps): ReactElement | null {
  const ownUserId = useMembership().userId;
  const canBlockOthers = usePermission('manageAllBlocks');
  const { data: members = [] } = useMembers();
  const [isOpen, setIsOpen] = useState(false);
  if (!canBlockOthers || members.length < 2) return null;

  const options = [
    { value: null, label: 'Everyone' },
    ...members.map((member) => ({
      value: member.userId,
      label: member.userId === ownUserId ? 'You' : member.displayName,
    })),
  ];
  return (
    <Field label={LABEL}>
      <SelectBox
        hasChevron
        label={LABEL}
        icon="people-outline"
        valueText={options.find(({ value }) => value === userId)?.label ?? 'Choose'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={LABEL} onClose={() => setIsOpen(false)}>
          <RadioCard label={LABEL}>
            {options.map(({ value, label }) => (
              <RadioRow
                key={String(value)}
                title={label}
                isSelected={value === userId}
                onSelect={() => {
                  onChange(value);
                  setIsOpen(false);
                }}
              />
            ))}
          </RadioCard>
        </Sheet>
      )}
    </Field>
  );
}
