import type { ReactElement } from 'react';
import type { ActiveAccount } from '@/hooks/useAccount';
import { VerifyEmailScreen } from '@/screens/auth/VerifyEmailScreen';
import { CreateBusinessScreen } from '@/screens/business/CreateBusinessScreen';
import { renderMemberScreens } from './renderMemberScreens';
import { EDITOR_OPTIONS, Stack } from './Stack';

/** The first screen is the one that opens. */
export function renderSignedInScreens({ membership }: ActiveAccount): ReactElement {
  if (!membership) return <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />;
  return (
    // A new key closes the screens of the previous business.
    <Stack.Group navigationKey={membership.businessId}>
      {renderMemberScreens()}
      <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} options={EDITOR_OPTIONS} />
    </Stack.Group>
  );
}
