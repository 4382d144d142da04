import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod/v3';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { useZodForm } from '@/components/form/useZodForm';
import { RadioCard } from '@/components/RadioCard';
import { RadioRow } from '@/components/RadioRow';
import { ROLE_LABELS } from '@/constants/roles';
import { CURRENT_PASSWORD_PROPS, currentPasswordSchema } from '@/screens/auth/accountFields';
import { useTransferOwnership } from '@/services/businessService';
import type { Member } from '@/services/memberService';
import { showSuccess } from '@/utils/feedback';
import { joinDetails } from '@/utils/formatText';

export const TRANSFER_TITLE = 'Transfer ownership';

const schema = currentPasswordSchema.extend({
  membershipId: z.string().min(1, 'Choose the new owner.'),
});

export function TransferForm({ candidates }: { candidates: Member[] }): ReactElement {
  const navigation = useNavigation();
  const transferOwnership = useTransferOwnership();
  const form = useZodForm({
    schema,
    defaultValues: { membershipId: '', password: '' },
    onSubmit: async (values) => {
      await transferOwnership.mutateAsync(values);
      showSuccess('Ownership transferred');
      navigation.goBack();
    },
    fieldsByErrorCode: { WRONG_PASSWORD: 'password' },
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'membershipId' });

  return (
    <FormScreen isDestructive form={form} title={TRANSFER_TITLE} submitLabel={TRANSFER_TITLE}>
      <Banner
        tone="warning"
        icon="warning"
        title="You become a guide"
        message="The new owner takes over the team, trips, payments and business hours. Only they can hand it back."
      />
      <Field label="New owner" error={fieldState.error?.message} focusRef={ref}>
        <RadioCard label="New owner">
          {candidates.map(({ id, displayName, role, email }) => (
            <RadioRow
              key={id}
              title={displayName}
              subtitle={joinDetails(ROLE_LABELS[role], email)}
              leading={<Avatar name={displayName} />}
              isSelected={id === value}
              onSelect={() => onChange(id)}
            />
          ))}
        </RadioCard>
      </Field>
      <PasswordField control={form.control} {...CURRENT_PASSWORD_PROPS} />
    </FormScreen>
  );
}
