import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useAccount } from '@/hooks/useAccount';
import { requestSignOut } from '@/utils/requestSignOut';
import { ProfileHeader } from './components/ProfileHeader';
import { ShortcutTile } from './components/ShortcutTile';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useAccount();
  return (
    <Screen>
      <ScrollBody hero={<ProfileHeader />}>
        <View className="flex-row gap-2 pt-1">
          <ShortcutTile
            label="Trips"
            icon="boat"
            gradient="blue"
            onPress={() => navigation.navigate('Trips')}
          />
          <ShortcutTile
            label="Guests"
            icon="people"
            gradient="green"
            onPress={() => navigation.navigate('Guests')}
          />
        </View>
        <ListCard>
          {!user.emailVerified && (
            <ListRow
              title="Verify your email"
              subtitle={user.email}
              leading={<IconWell icon="mail-unread-outline" tone="warning" />}
              onPress={() => navigation.navigate('VerifyEmail')}
            />
          )}
          <ListRow
            title="Sign out"
            leading={<IconWell icon="log-out-outline" />}
            onPress={requestSignOut}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
