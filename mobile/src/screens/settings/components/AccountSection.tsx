import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useAccount } from '@/hooks/useAccount';

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const { user } = useAccount();
  return (
    <Section title="Your account">
      <ListCard>
        <ListRow
          title="Name"
          subtitle={user.displayName}
          leading={<IconWell icon="person-outline" tone="info" />}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
        <ListRow
          title="Email"
          subtitle={user.email}
          leading={<IconWell icon="mail-outline" tone="info" />}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        {!user.emailVerified && (
          <ListRow
            title="Verify your email"
            subtitle="Needed before you can join a team"
            leading={<IconWell icon="mail-unread-outline" tone="warning" />}
            onPress={() => navigation.navigate('VerifyEmail')}
          />
        )}
        <ListRow
          title="Password"
          leading={<IconWell icon="lock-closed-outline" tone="info" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </ListCard>
    </Section>
  );
}
