import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { usePermission } from '@/hooks/useAccount';

/** The owner's first steps. Home shows them until the business has a trip and hours. */
export function SetupSection({ title }: { title: string }): ReactElement | null {
  const navigation = useNavigation();
  const canManageBusiness = usePermission('manageBusiness');
  if (!canManageBusiness) return null;
  return (
    <Section title={title}>
      <ListCard>
        <ListRow
          title="Set your hours"
          subtitle="Choose when guests can book"
          leading={<IconWell icon="time-outline" tone="info" />}
          onPress={() => navigation.navigate('Availability')}
        />
        <ListRow
          title="Connect your calendars"
          subtitle="Never get booked twice"
          leading={<IconWell icon="sync-outline" tone="success" />}
          onPress={() => navigation.navigate('CalendarConnections')}
        />
        <ListRow
          title="Share your website"
          subtitle="Add a photo and send the link"
          leading={<IconWell icon="globe-outline" tone="accent" />}
          onPress={() => navigation.navigate('WebsiteEditor')}
        />
      </ListCard>
    </Section>
  );
}
