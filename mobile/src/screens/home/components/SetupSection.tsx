import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Section } from '@/components/Section';
import { usePermission } from '@/hooks/useAccount';
import { useCalendarSources } from '@/services/calendarSourceService';

interface SetupSectionProps {
  title: string;
  hasHours: boolean;
}

/** The owner's first steps. Home shows them while the business lacks hours or upcoming bookings. */
export function SetupSection({ title, hasHours }: SetupSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const canManageBusiness = usePermission('manageBusiness');
  const hasCalendars = Boolean(useCalendarSources().data?.length);
  if (!canManageBusiness) return null;
  return (
    <Section title={title}>
      <ListCard>
        <ListRow
          title="Set your hours"
          subtitle="Choose when guests can book"
          trailing={hasHours && <Pill label="Done" tone="success" />}
          hasChevron={!hasHours}
          leading={<IconWell icon="time-outline" tone="info" />}
          onPress={() => navigation.navigate('Availability')}
        />
        <ListRow
          title="Connect your calendars"
          subtitle="Never get booked twice"
          trailing={hasCalendars && <Pill label="Done" tone="success" />}
          hasChevron={!hasCalendars}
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
