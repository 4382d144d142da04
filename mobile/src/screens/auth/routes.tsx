import type { ReactElement } from 'react';
import { Stack } from '@/navigation/Stack';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  VerifyEmail: undefined;
  Onboarding: undefined;
};

export function renderSignedOutScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </>
  );
}
