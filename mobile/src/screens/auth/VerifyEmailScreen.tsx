import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod/v3';
import { FormError } from '@/components/form/FormError';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { LinkButton } from '@/components/LinkButton';
import { WelcomeScreen } from '@/components/screen/WelcomeScreen';
import { useAccount } from '@/hooks/useAccount';
import { useResendVerification, useVerifyEmail } from '@/services/authService';
import { reportOutcome, showSuccess } from '@/utils/feedback';
import { codeSchema } from '@/utils/fieldSchemas';
import { EMAIL_CODE_PROPS } from './accountFields';

const schema = z.object({ code: codeSchema });

export function VerifyEmailScreen({ footnote }: { footnote?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { user } = useAccount();
  const resendCode = useResendVerification();
  const verifyEmail = useVerifyEmail();
  const form = useZodForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: async (values) => {
      await verifyEmail.mutateAsync(values);
      showSuccess('Email verified');
      if (navigation.canGoBack()) navigation.goBack();
    },
    fieldsByErrorCode: { INVALID_CODE: 'code' },
  });
  return (
    <WelcomeScreen
      title="Verify your email"
      message={`Enter the code we sent to ${user.email}. If it’s over 15 minutes old, send a new one.`}
      footnote={footnote}
    >
      <TextField
        control={form.control}

        onSubmitEditing={form.submitForm}
        {...EMAIL_CODE_PROPS}
      />
      <FormError form={form} />
      <SubmitButton form={form} label="Verify email" className="mt-2" />
      <LinkButton
        label="Send a new code"
        onPress={() => reportOutcome(resendCode.mutateAsync(), 'New code sent')}
      />
    </WelcomeScreen>
  );
}
