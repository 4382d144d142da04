import type { ReactElement } from 'react';
import { z } from 'zod/v3';
import { FormError } from '@/components/form/FormError';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { LinkButton } from '@/components/LinkButton';
import { WelcomeScreen } from '@/components/screen/WelcomeScreen';
import type { ScreenProps } from '@/navigation/types';
import { useRequestPasswordReset, useResetPassword } from '@/services/authService';
import { reportOutcome, showSuccess } from '@/utils/feedback';
import { codeSchema, newPasswordSchema } from '@/utils/fieldSchemas';
import { EMAIL_CODE_PROPS } from './accountFields';

const schema = z.object({ code: codeSchema, password: newPasswordSchema });

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const requestReset = useRequestPasswordReset();
  const resetPassword = useResetPassword();
  const form = useZodForm({
    schema,
    defaultValues: { code: '', password: '' },
    onSubmit: async (values) => {
      await resetPassword.mutateAsync({ email, ...values });
      showSuccess('Password changed');
    },
    fieldsByErrorCode: { INVALID_CODE: 'code' },
  });
  return (
    <WelcomeScreen
      title="Check your email"
      message={`If ${email} has an account, a code is on its way.`}
    >
      <TextField control={form.control} {...EMAIL_CODE_PROPS} />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        hint="At least 8 characters"
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <FormError form={form} />
      <SubmitButton form={form} label="Set new password" className="mt-2" />
      <LinkButton
        label="Send a new code"
        onPress={() => reportOutcome(requestReset.mutateAsync({ email }), 'New code sent')}
      />
    </WelcomeScreen>
  );
}
