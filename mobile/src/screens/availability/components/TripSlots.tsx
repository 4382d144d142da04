import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/query/QueryView';
import { MonthFrame } from '@/components/schedule/MonthFrame';
import { MonthSwitcher } from '@/components/schedule/MonthSwitcher';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useBusiness } from '@/hooks/useAccount';
import { useOpenStarts } from '@/services/availabilityService';
import { openLink } from '@/utils/contactLinks';
import { formatLongDate, formatMonth, formatTime } from '@/utils/formatTime';
import { getDatePart, getMonthPart } from '@/utils/localTime';
import { SlotDayCell } from './SlotDayCell';

function MonthSlots({ month, starts }: { month: string; starts: string[] }): ReactElement {
  const [pickedDate, setPickedDate] = useState<string>();
  const openDates = starts.map(getDatePart);
  const selectedDate = openDates.find((date) => date === pickedDate) ?? openDates[0];
  const listStartsOn = (date: string): string[] => starts.filter((start) => start.startsWith(date));
  return (
    <>
      <MonthFrame
        month={month}
        renderDay={(date) => (
          <SlotDayCell
            date={date}
            slotCount={listStartsOn(date).length}
            isSelected={date === selectedDate}
            onPress={() => setPickedDate(date)}
          />
        )}
      />
      {selectedDate ? (
        <Section title={formatLongDate(selectedDate)}>
          <View role="list" aria-label="Open times" className="flex-row flex-wrap gap-2">
            {listStartsOn(selectedDate).map((start) => (
              <View key={start} role="listitem" className="rounded-control bg-infoTint px-3.5 py-2">
                <Text variant="label" color="info">
                  {formatTime(start)}
                </Text>
              </View>
            ))}
          </View>
        </Section>
      ) : (
        <Banner
          tone="neutral"
          icon="time-outline"
          title={`No open times in ${formatMonth(month)}`}
        />
      )}
    </>
  );
}

interface TripSlotsProps {
  tripId: string;
  nextOpenDate: string;
}

/** The open days and times of one trip, from the same route that the website uses. */
export function TripSlots({ tripId, nextOpenDate }: TripSlotsProps): ReactElement {
  const { websiteUrl } = useBusiness();
  const [month, setMonth] = useState(getMonthPart(nextOpenDate));
  const startsQuery = useOpenStarts(tripId, month);
  return (
    <>
      <MonthSwitcher month={month} onChange={setMonth} />
      <QueryView query={startsQuery} subject="the open times" skeletonHeights={[274, 76]}>
        {(starts) => <MonthSlots month={month} starts={starts} />}
      </QueryView>
      <Button
        label="View on your website"
        icon="open-outline"
        variant="outline"
        className="mt-2"
        onPress={() => openLink(`${websiteUrl}/trips/${tripId}`)}
      />
    </>
  );
}
