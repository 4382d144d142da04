import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import type { DateOverride } from '@/services/availabilityService';
import { describeKeptBookings, formatWindows } from '@/utils/formatHours';
import { joinDetails } from '@/utils/formatText';
import { formatDateRange } from '@/utils/formatTime';

function describeOverride({ windows, bookingCount }: DateOverride): string {
  if (windows.length > 0) return `Open ${formatWindows(windows)}`;
  return joinDetails('Closed', bookingCount > 0 && describeKeptBookings(bookingCount));
}

interface OverridesSectionProps {
  userId: string;
  overrides: DateOverride[];
}

export function OverridesSection({ userId, overrides }: OverridesSectionProps): ReactElement {
  const navigation = useNavigation();
  const openEditor = (override?: DateOverride): void =>
    navigation.navigate('DateOverrideEditor', { userId, override });
  return (
    <Section
      title="Special dates"
      action={{ label: 'Add', accessibilityLabel: 'Add special dates', onPress: openEditor }}
    >
      <ListCard>
        {overrides.map((override) => (
          <ListRow
            key={override.id}
            title={formatDateRange(override.startDate, override.endDate)}
            subtitle={describeOverride(override)}
            leading={
              override.windows.length > 0 ? (
                <IconWell icon="sunny-outline" tone="success" />
              ) : (
                <IconWell icon="close-circle-outline" />
              )
            }
            onPress={() => openEditor(override)}
          />
        ))}
        {overrides.length === 0 && (
          <ListRow
            title="None coming up"
            subtitle="Close a day or a season, or give it its own hours"
            leading={<IconWell icon="calendar-clear-outline" />}
            onPress={openEditor}
          />
        )}
      </ListCard>
    </Section>
  );
}
