import type { ReactElement } from 'react';
import { z } from 'zod/v3';
import { FormError } from '@/components/form/FormError';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { WelcomeScreen } from '@/components/screen/WelcomeScreen';
import type { ScreenProps } from '@/navigation/types';
import { useRequestPasswordReset } from '@/services/authService';
import { emailSchema } from '@/utils/fieldSchemas';
import { ACCOUNT_EMAIL_PROPS } from './accountFields';

const schema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const requestReset = useRequestPasswordReset();
  const form = useZodForm({
    schema,
    defaultValues: { email: route.params.email },
    onSubmit: async (values) => {
      await requestReset.mutateAsync(values);
      navigation.navigate('ResetPassword', values);
    },
  });
  return (
    <WelcomeScreen title="Reset your password" message="We’ll email you a six-digit code.">
      <TextField
        control={form.control}
        label="Email"
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...ACCOUNT_EMAIL_PROPS}
      />
      <FormError form={form} />
      <SubmitButton form={form} label="Send code" className="mt-2" />
    </WelcomeScreen>
  );
}
