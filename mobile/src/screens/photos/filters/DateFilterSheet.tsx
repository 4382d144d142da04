import { type ReactElement, useState } from 'react';
import { useAdapters } from '@/adapters/Adapters';
import { QueryView } from '@/components/query/QueryView';
import { RadioCard } from '@/components/RadioCard';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { useLocalNow } from '@/hooks/useLocalNow';
import { type PhotoFilter, usePhotoMonths } from '@/services/photoService';
import { formatCount } from '@/utils/formatText';
import { formatDate, formatMonth } from '@/utils/formatTime';
import { getDatePart, getMonthDates, getMonthPart } from '@/utils/localTime';

type Dates = Pick<PhotoFilter, 'startDate' | 'endDate'>;

interface DateFilterSheetProps {
  /** One day, one month, or neither. */
  dates: Dates;
  onSelect: (dates: Dates) => void;
  onClose: () => void;
}

export function DateFilterSheet({
  dates: { startDate, endDate },
  onSelect,
  onClose,
}: DateFilterSheetProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const today = getDatePart(useLocalNow());
  const monthsQuery = usePhotoMonths();
  const [isPickingDay, setIsPickingDay] = useState(false);
  const selectedDay = startDate === endDate ? startDate : undefined;
  const selectedMonth = startDate && !selectedDay ? getMonthPart(startDate) : undefined;

  if (isPickingDay) {
    return (
      <DateTimePicker
        mode="date"
        title="Pick a day"
        value={startDate ?? today}
        onConfirm={(date) => onSelect({ startDate: date, endDate: date })}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title="Date" onClose={onClose}>
      <RadioCard label="Date">
        <RadioRow title="Any date" isSelected={!startDate} onSelect={() => onSelect({})} />
        <RadioRow
          title="Pick a day"
          subtitle={selectedDay && formatDate(selectedDay)}
          isSelected={selectedDay !== undefined}
          onSelect={() => setIsPickingDay(true)}
        />
      </RadioCard>
      <QueryView query={monthsQuery} subject="the months" skeletonHeights={[180]}>
        {(months) => (
          <RadioCard label="Month">
            {months.map(({ month, photoCount }) => (
              <RadioRow
                key={month}
                title={formatMonth(month)}
                subtitle={formatCount(photoCount, 'photo')}
                isSelected={month === selectedMonth}
                onSelect={() => onSelect(getMonthDates(month))}
              />
            ))}
          </RadioCard>
        )}
      </QueryView>
    </Sheet>
  );
}
