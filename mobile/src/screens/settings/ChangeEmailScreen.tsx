import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import type { ScreenProps } from '@/navigation/types';
import {
  ACCOUNT_EMAIL_PROPS,
  CURRENT_PASSWORD_PROPS,
  currentPasswordSchema,
} from '@/screens/auth/accountFields';
import { useChangeEmail } from '@/services/accountSettingsService';
import { showSuccess } from '@/utils/feedback';
import { emailSchema } from '@/utils/fieldSchemas';

const schema = currentPasswordSchema.extend({ email: emailSchema });

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactElement {
  const changeEmail = useChangeEmail();
  const form = useZodForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: async (values) => {
      const user = await changeEmail.mutateAsync(values);
      showSuccess('Email saved');
      if (user.emailVerified) navigation.goBack();
      else navigation.replace('VerifyEmail');
    },
    fieldsByErrorCode: { EMAIL_TAKEN: 'email', WRONG_PASSWORD: 'password' },
  });
  return (
    <FormScreen form={form} title="Change email" submitLabel="Save email">
      <TextField
        control={form.control}

        label="New email"
        hint="You’ll sign in with this address. We’ll email you a six-digit code to verify it."

        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
        {...ACCOUNT_EMAIL_PROPS}
      />
      <PasswordField
        control={form.control}
        onSubmitEditing={form.submitForm}
        {...CURRENT_PASSWORD_PROPS}
      />
    </FormScreen>
  );
}
