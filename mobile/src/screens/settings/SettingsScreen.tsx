import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useAccount } from '@/hooks/useAccount';
import { requestSignOut } from '@/utils/requestSignOut';
import { AccountSection } from './components/AccountSection';
import { BusinessSection } from './components/BusinessSection';
import { DeleteAccountRow } from './components/DeleteAccountRow';
import { DeleteBusinessRow } from './components/DeleteBusinessRow';
import { LeaveBusinessRow } from './components/LeaveBusinessRow';

export function SettingsScreen(): ReactElement {
  const { membership } = useAccount();
  const canManageBusiness = membership?.permissions.includes('manageBusiness');
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <ScrollBody>
        <AccountSection />
        {canManageBusiness && <BusinessSection />}
        <ListCard>
          <ListRow
            title="Sign out"
            leading={<IconWell icon="log-out-outline" />}
            hasChevron={false}
            onPress={requestSignOut}
          />
        </ListCard>
        <ListCard>
          {membership && (canManageBusiness ? <DeleteBusinessRow /> : <LeaveBusinessRow />)}
          <DeleteAccountRow />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
