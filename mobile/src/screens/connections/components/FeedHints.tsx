import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';

export function FeedHints(): ReactElement {
  return (
    <Section title="Where to find the link">
      <ListCard>
        <ListRow
          title="Booking sites"
          subtitle="In the site’s calendar settings, look for Sync, Export or iCal."
          leading={<IconWell icon="boat-outline" tone="info" />}
        />
        <ListRow
          title="Apple Calendar"
          subtitle="In the calendar’s details, turn on Public Calendar, then Share Link."
          leading={<IconWell icon="logo-apple" />}
        />
        <ListRow
          title="Outlook"
          subtitle="In Settings, publish it under Shared calendars and copy the ICS link."
          leading={<IconWell icon="logo-microsoft" tone="accent" />}
        />
      </ListCard>
    </Section>
  );
}
