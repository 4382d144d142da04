import type { ReactElement } from 'react';
import { LinkButton } from '@/components/LinkButton';
import { useAccount } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/types';
import { CreateBusinessScreen } from '@/screens/business/CreateBusinessScreen';
import { InviteCheckRow } from '@/screens/team/received/InviteCheckRow';
import { InviteeHomeScreen } from '@/screens/team/received/InviteeHomeScreen';
import { requestSignOut } from '@/utils/requestSignOut';
import { VerifyEmailScreen } from './VerifyEmailScreen';

/** The first screen of a user without a business. It shows their next step. */
export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactElement {
  const { user, hasPendingInvite } = useAccount();
  const accountLinks = (
    <>
      <LinkButton
        label="Settings"
        className="px-3"
        onPress={() => navigation.navigate('Settings')}
      />
      <LinkButton label="Sign out" className="px-3" onPress={requestSignOut} />
    </>
  );
  if (!hasPendingInvite) {
    return (
      <CreateBusinessScreen footnote={accountLinks}>
        <InviteCheckRow />
      </CreateBusinessScreen>
    );
  }
  if (user.emailVerified) return <InviteeHomeScreen />;
  return (
    <VerifyEmailScreen
      footnote={
        <>
          <LinkButton
            label="Create my own business instead"
            className="w-full"
            onPress={() => navigation.navigate('CreateBusiness')}
          />
          {accountLinks}
        </>
      }
    />
  );
}
