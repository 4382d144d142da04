import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { EmptyState } from '@/components/query/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { WaveHeader } from '@/components/screen/WaveHeader';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/useAccount';
import { SettingsButton } from '@/screens/settings/components/SettingsButton';
import { getFirstName } from '@/utils/formatText';
import { ReceivedInvites } from './ReceivedInvites';

/** Home for a user who has an invite and no business. */
export function InviteeHomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useAccount();
  const header = (
    <View className="-mb-11">
      <WaveHeader>
        <View className="flex-row items-center gap-3 py-6 pl-5 pr-2.5">
          <Text role="heading" variant="title" color="onPrimary" className="flex-1">
            {`Welcome, ${getFirstName(user.displayName)}`}
          </Text>
          <SettingsButton />
        </View>
      </WaveHeader>
    </View>
  );
  return (
    <Screen>
      <ScrollBody hero={header}>
        <EmptyState
          scene="sunrise"
          title="You’re invited aboard"
          message="Join the team to see your trips, guests and messages here."
        />
        <ReceivedInvites />
        <Section title="Run your own trips?">
          <ListCard>
            <ListRow
              title="Create a business"
              subtitle="Take bookings on your own website"
              leading={<IconWell icon="boat-outline" tone="info" />}
              onPress={() => navigation.navigate('CreateBusiness')}
            />
          </ListCard>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
