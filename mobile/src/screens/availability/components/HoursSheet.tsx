import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { AvailabilityRule } from '@/services/availabilityService';
import type { TimeWindow } from '@/utils/openHours';
import { formatWeekday, listWeekdayWindows, replaceWindows } from '../weeklyHours';
import { findWindowError } from '../windowEditing';
import { CopyHoursForm } from './CopyHoursForm';
import { WindowsEditor } from './WindowsEditor';

export interface HoursSheetPage {
  kind: 'edit' | 'copy';
  weekday: number;
}

interface HoursSheetProps {
  page: HoursSheetPage;
  rules: AvailabilityRule[];
  saveError: string | null;
  onChange: (rules: AvailabilityRule[]) => void;
  onOpenWeekday: () => void;
  /** Undefined closes the sheet. */
  onChangePage: (page: HoursSheetPage | undefined) => void;
}

/** Edits or copies a weekday's hours. Valid hours are saved at once; invalid ones wait for a fix. */
export function HoursSheet({
  page: { kind, weekday },
  rules,
  saveError,
  onChange,
  onOpenWeekday,
  onChangePage,
}: HoursSheetProps): ReactElement {
  const [invalidWindows, setInvalidWindows] = useState<TimeWindow[]>();
  const windows = invalidWindows ?? listWeekdayWindows(rules, weekday);
  const isInvalid = invalidWindows !== undefined;
  const name = `${formatWeekday(weekday)}s`;
  const closeSheet = (): void => onChangePage(undefined);
  const errorBanner = saveError ? <Banner tone="danger" title={saveError} /> : null;

  function changeWindows(nextWindows: TimeWindow[]): void {
    const isValid = !findWindowError(nextWindows);
    setInvalidWindows(isValid ? undefined : nextWindows);
    if (isValid) onChange(replaceWindows(rules, [weekday], nextWindows));
  }

  if (kind === 'copy') {
    return (
      <Sheet title="Copy hours" onClose={closeSheet}>
        <CopyHoursForm
          rules={rules}
          initialWeekday={weekday}
          onSubmit={(nextRules) => {
            closeSheet();
            onChange(nextRules);
          }}
        />
      </Sheet>
    );
  }
  if (windows.length === 0) {
    return (
      <Sheet title={name} subtitle="Closed on your website" onClose={closeSheet}>
        {errorBanner}
        <Button label={`Open on ${name}`} onPress={onOpenWeekday} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={name}
      subtitle={isInvalid ? 'Fix these hours to save them' : 'A trip must fit inside one range'}
      onClose={closeSheet}
    >
      {errorBanner}
      <WindowsEditor windows={windows} onChange={changeWindows} />
      <Button
        label="Copy to other days"
        icon="copy-outline"
        variant="tonal"
        isDisabled={isInvalid}
        onPress={() => onChangePage({ kind: 'copy', weekday })}
      />
      <Button label="Done" isDisabled={isInvalid} onPress={closeSheet} />
    </Sheet>
  );
}
