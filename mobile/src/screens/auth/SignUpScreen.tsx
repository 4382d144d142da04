import type { ReactElement } from 'react';
import { FormError } from '@/components/form/FormError';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EMAIL_INPUT_PROPS, NAME_INPUT_PROPS, TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { WelcomeScreen } from '@/components/screen/WelcomeScreen';
import { useSignUp } from '@/services/authService';
import { emailSchema, newPasswordSchema } from '@/utils/fieldSchemas';
import { profileSchema } from './profileSchema';

const schema = profileSchema.extend({ email: emailSchema, password: newPasswordSchema });

export function SignUpScreen(): ReactElement {
  const signUp = useSignUp();
  const form = useZodForm({
    schema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: signUp.mutateAsync,
    fieldsByErrorCode: { EMAIL_TAKEN: 'email' },
  });
  return (
    <WelcomeScreen
      title="Create your account"
      message="Bookings, payments and your website, in one app."
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
        {...NAME_INPUT_PROPS}
      />
      <TextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
        {...EMAIL_INPUT_PROPS}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint="At least 8 characters"
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <FormError form={form} />
      <SubmitButton form={form} label="Create account" className="mt-2" />
    </WelcomeScreen>
  );
}
