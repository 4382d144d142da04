import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FormError } from '@/components/form/FormError';
import { PasswordField } from '@/components/form/PasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { LinkButton } from '@/components/LinkButton';
import { LogoMark } from '@/components/LogoMark';
import { WelcomeScreen } from '@/components/screen/WelcomeScreen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/types';
import { useSignIn } from '@/services/authService';
import { emailSchema } from '@/utils/fieldSchemas';
import { ACCOUNT_EMAIL_PROPS, currentPasswordSchema } from './accountFields';

const schema = currentPasswordSchema.extend({ email: emailSchema });

const HERO = (
  <View className="items-center px-4 pb-8 pt-9">
    <LogoMark size={96} />
    <Text variant="display" color="onPrimary">
      Skiffbook
    </Text>
    <Text color="onPrimary" className="text-center">
      Run your guide business from the water
    </Text>
  </View>
);

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const signIn = useSignIn();
  const form = useZodForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn.mutateAsync,
  });

  const footnote = (
    <>
      <Text color="textMuted">New to Skiffbook?</Text>
      <LinkButton
        label="Create an account"
        onPress={() => navigation.navigate('SignUp', { email: form.getValues('email') })}
      />
    </>
  );
  return (
    <WelcomeScreen title="Welcome back" hero={HERO} footnote={footnote}>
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
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <LinkButton
        label="Forgot password?"
        className="-my-2.5 self-end"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
      <FormError form={form} />
      <SubmitButton form={form} label="Sign in" />
    </WelcomeScreen>
  );
}
