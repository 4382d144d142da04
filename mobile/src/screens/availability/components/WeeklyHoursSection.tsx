import { type ReactElement, useRef, useState } from 'react';
import { ListCard } from '@/components/ListCard';
import { EmptyState } from '@/components/query/EmptyState';
import { Section } from '@/components/Section';
import type { AvailabilityRule } from '@/services/availabilityService';
import { formatWindow } from '@/utils/formatHours';
import type { TimeWindow } from '@/utils/openHours';
import {
  listOpenWeekdays,
  listWeekdayWindows,
  replaceWindows,
  suggestWindows,
  TYPICAL_WEEK,
  TYPICAL_WINDOW,
  WEEKDAYS,
} from '../weeklyHours';
import { HoursSheet, type HoursSheetPage } from './HoursSheet';
import { WeekdayRow } from './WeekdayRow';

interface WeeklyHoursSectionProps {
  rules: AvailabilityRule[];
  isBusinessHours: boolean;
  saveError: string | null;
  onChange: (rules: AvailabilityRule[]) => void;
}

export function WeeklyHoursSection({
  rules,
  isBusinessHours,
  saveError,
  onChange,
}: WeeklyHoursSectionProps): ReactElement {
  const [sheetPage, setSheetPage] = useState<HoursSheetPage>();
  // A day that is switched off and on again gets its own hours back.
  const lastWindowsByWeekday = useRef(new Map<number, TimeWindow[]>());
  const [firstOpenWeekday] = listOpenWeekdays(rules);

  function toggleWeekday(weekday: number, isOpen: boolean): void {
    const lastWindows = lastWindowsByWeekday.current.get(weekday);
    if (!isOpen) lastWindowsByWeekday.current.set(weekday, listWeekdayWindows(rules, weekday));
    const windows = isOpen ? (lastWindows ?? suggestWindows(rules, weekday)) : [];
    onChange(replaceWindows(rules, [weekday], windows));
  }

  const purpose = isBusinessHours
    ? 'Guests can book on your website once you have hours.'
    : 'A guide with hours takes the website bookings that the owner can’t.';
  return (
    <>
      {firstOpenWeekday === undefined && (
        <EmptyState
          scene="sunrise"
          title="No hours yet"
          message={`${purpose} Switch days on below, or start with ${formatWindow(TYPICAL_WINDOW)}, Monday to Saturday.`}
          action={{
            label: 'Use a typical week',
            icon: 'sparkles',
            onPress: () => onChange(TYPICAL_WEEK),
          }}
        />
      )}
      <Section
        title="Weekly hours"
        action={
          firstOpenWeekday === undefined
            ? undefined
            : {
                label: 'Copy hours',
                onPress: () => setSheetPage({ kind: 'copy', weekday: firstOpenWeekday }),
              }
        }
      >
        <ListCard>
          {WEEKDAYS.map((weekday) => (
            <WeekdayRow
              key={weekday}
              weekday={weekday}
              windows={listWeekdayWindows(rules, weekday)}
              onPress={() => setSheetPage({ kind: 'edit', weekday })}
              onToggle={(isOpen) => toggleWeekday(weekday, isOpen)}
            />
          ))}
        </ListCard>
      </Section>
      {sheetPage && (
        <HoursSheet
          page={sheetPage}
          rules={rules}
          saveError={saveError}
          onChange={onChange}
          onOpenWeekday={() => toggleWeekday(sheetPage.weekday, true)}
          onChangePage={setSheetPage}
        />
      )}
    </>
  );
}
