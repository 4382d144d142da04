import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import type { FieldBinding } from '@/components/form/useZodForm';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { RadioCard } from '@/components/RadioCard';
import { RadioRow } from '@/components/RadioRow';
import { Switch } from '@/components/Switch';
import { ROLE_LABELS } from '@/constants/roles';
import type { Access } from '../accessSchema';

const WEBSITE_LABEL = 'Can edit the website';

const ROLE_OPTIONS = [
  {
    role: 'guide',
    icon: 'boat-outline',
    tone: 'info',
    description: 'Runs trips and sees every booking',
  },
  {
    role: 'mate',
    icon: 'help-buoy-outline',
    tone: 'success',
    description: 'Sees only the trips you assign',
  },
] as const;

/** The role and website permission of a member or an invite. */
export function AccessField<Input extends FieldValues, Output>({
  control,
  name,
}: FieldBinding<Input, Output, Access>): ReactElement {
  const { field } = useController({ control, name });
  const access: Access = field.value;
  return (
    <>
      <Field label="Role">
        <RadioCard label="Role">
          {ROLE_OPTIONS.map(({ role, icon, tone, description }) => (
            <RadioRow
              key={role}
              title={ROLE_LABELS[role]}
              subtitle={description}
              leading={<IconWell icon={icon} tone={tone} />}
              isSelected={role === access.role}
              onSelect={() => field.onChange({ ...access, role })}
            />
          ))}
        </RadioCard>
      </Field>
      <ListCard>
        <ListRow
          title={WEBSITE_LABEL}
          subtitle="Pages, reports and review replies"
          leading={<IconWell icon="globe-outline" tone="accent" />}
          trailing={
            <Switch
              label={WEBSITE_LABEL}
              isOn={access.canEditWebsite}
              onChange={(canEditWebsite) => field.onChange({ ...access, canEditWebsite })}
            />
          }
        />
      </ListCard>
    </>
  );
}
