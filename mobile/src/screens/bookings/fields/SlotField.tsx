import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Field } from '@/components/form/Field';
import type { FieldBinding } from '@/components/form/useZodForm';
import { useLocalNow } from '@/hooks/useLocalNow';
import { useMemberHours } from '@/services/availabilityService';
import { useSchedule } from '@/services/calendarService';
import { describeOutsideHours } from '@/utils/formatHours';
import { formatMonth, formatSpan } from '@/utils/formatTime';
import { getDatePart, getTimePart, shiftDate, shiftTime } from '@/utils/localTime';
import { selectOpenWindows } from '@/utils/openHours';
import { findBlockingItem, listSuggestedTimes, type SlotCriteria } from '../slots';
import { DateStrip } from './DateStrip';
import { TimeChips } from './TimeChips';

interface SlotFieldProps<Input extends FieldValues, Output> extends FieldBinding<
  Input,
  Output,
  string
> {
  criteria: SlotCriteria;
}

/** Picks a booking's date and start time. */
export function SlotField<Input extends FieldValues, Output>({
  control,
  name,
  criteria,
}: SlotFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const localStart: string = value;
  const localNow = useLocalNow();
  const date = getDatePart(localStart);
  const time = getTimePart(localStart);
  const { data: items = [] } = useSchedule(date, shiftDate(date, 1));
  const blockingItem = time ? findBlockingItem(items, criteria, localStart) : undefined;
  const [guideUserId] = criteria.userIds;
  const openWindows = selectOpenWindows(useMemberHours(date, date), guideUserId);

  function getHint(): string | undefined {
    if (!time) return undefined;
    if (localStart < localNow) return 'This time is in the past.';
    const localEnd = shiftTime(localStart, criteria.durationMinutes);
    return describeOutsideHours(openWindows, { localStart, localEnd });
  }

  return (
    <Field
      label={formatMonth(date)}
      hint={getHint()}
      error={fieldState.error?.message}
      focusRef={ref}
    >
      <DateStrip
        date={date}
        today={getDatePart(localNow)}
        guideUserId={guideUserId}
        onChange={(nextDate) => onChange(time ? `${nextDate}T${time}` : nextDate)}
      />
      <TimeChips
        suggestedTimes={listSuggestedTimes(criteria)}
        selectedTime={time}
        isTaken={(candidate) => Boolean(findBlockingItem(items, criteria, `${date}T${candidate}`))}
        onChange={(nextTime) => onChange(`${date}T${nextTime}`)}
      />
      {blockingItem && (
        <Banner
          tone="warning"
          title={`Overlaps ${blockingItem.title}`}
          message={formatSpan(blockingItem)}
        />
      )}
    </Field>
  );
}
