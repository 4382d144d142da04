import type { ReactElement } from 'react';
import type { ActiveAccount } from '@/hooks/useAccount';
import { OnboardingScreen } from '@/screens/auth/OnboardingScreen';
import { VerifyEmailScreen } from '@/screens/auth/VerifyEmailScreen';
import { CreateBusinessScreen } from '@/screens/business/CreateBusinessScreen';
import { renderAccountScreens } from '@/screens/settings/routes';
import { renderMemberScreens } from './renderMemberScreens';
import { EDITOR_OPTIONS, Stack } from './Stack';

/** The first screen is the one that opens. */
export function renderSignedInScreens({ membership }: ActiveAccount): ReactElement {
  return (
    // A new key closes the screens of the previous business.
    <Stack.Group navigationKey={membership?.businessId ?? 'onboarding'}>
      {membership ? (
        renderMemberScreens(membership)
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {renderAccountScreens()}
      <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
      <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} options={EDITOR_OPTIONS} />
    </Stack.Group>
  );
}
