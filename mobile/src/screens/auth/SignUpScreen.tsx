import type { ReactElement } from 'react';
import { FormError } from '@/components/form/FormError';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { LinkButton } from '@/components/LinkButton';
import { WelcomeScreen } from '@/components/screen/WelcomeScreen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/types';
import { useSignUp } from '@/services/authService';
import { emailSchema, newPasswordSchema } from '@/utils/fieldSchemas';
import { ACCOUNT_EMAIL_PROPS, DISPLAY_NAME_PROPS, profileSchema } from './accountFields';

const schema = profileSchema.extend({ email: emailSchema, password: newPasswordSchema });

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>): ReactElement {
  const signUp = useSignUp();
  const form = useZodForm({
    schema,
    defaultValues: { displayName: '', email: route.params.email, password: '' },
    onSubmit: signUp.mutateAsync,
    fieldsByErrorCode: { EMAIL_TAKEN: 'email' },
  });
  const footnote = (
    <>
      <Text color="textMuted">Have an account?</Text>
      <LinkButton label="Sign in" onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <WelcomeScreen
      title="Create your account"
      message="It takes about a minute."
      footnote={footnote}
    >
      <TextField
        control={form.control}

        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
        {...DISPLAY_NAME_PROPS}
      />
      <TextField
        control={form.control}
        label="Email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
        {...ACCOUNT_EMAIL_PROPS}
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
