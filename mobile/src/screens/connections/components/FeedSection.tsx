import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { CalendarSource } from '@/services/calendarSourceService';
import { SourceRow } from './SourceRow';

export function FeedSection({ sources }: { sources: CalendarSource[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title="Booking sites and iCal">
      <ListCard>
        {sources.map((source) => (
          <SourceRow key={source.id} source={source} />
        ))}
        <ListRow
          title="Add a calendar link"
          titleColor="link"
          subtitle="From a booking site, Apple or Outlook"
          leading={<IconWell icon="add" tone="info" />}
          hasChevron={false}
          onPress={() => navigation.navigate('FeedEditor')}
        />
      </ListCard>
    </Section>
  );
}
