import { type ReactElement, useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FilterChips } from '@/components/FilterChips';
import { Field } from '@/components/form/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { useLocalNow } from '@/hooks/useLocalNow';
import { describeError } from '@/services/describeError';
import { type ExportQuery, useShareExport } from '@/services/insightsService';

const KIND_OPTIONS = [
  { value: 'payments', label: 'Payments' },
  { value: 'bookings', label: 'Bookings' },
] as const;

interface ExportSheetProps {
  exportYears: number[];
  onClose: () => void;
}

export function ExportSheet({ exportYears, onClose }: ExportSheetProps): ReactElement {
  const currentYear = Number(useLocalNow().slice(0, 4));
  const [query, setQuery] = useState<ExportQuery>({ kind: 'payments', year: currentYear });
  const shareExport = useShareExport();
  const years = [...new Set([currentYear, ...exportYears])].sort((first, second) => second - first);
  const hint =
    query.kind === 'payments'
      ? `Every payment in ${query.year}, with refunds marked`
      : `Every trip dated in ${query.year}, with its guest, status and price`;

  function changeQuery(changes: Partial<ExportQuery>): void {
    shareExport.reset();
    setQuery({ ...query, ...changes });
  }

  return (
    <Sheet title="Export a year" subtitle="A CSV file for a spreadsheet" onClose={onClose}>
      <FilterChips
        label="Year"
        options={years.map((year) => ({ value: year, label: String(year) }))}
        value={query.year}
        onChange={(year) => changeQuery({ year })}
      />
      <Field hint={hint}>
        <SegmentedControl
          label="What to export"
          options={KIND_OPTIONS}
          value={query.kind}
          onChange={(kind) => changeQuery({ kind })}
        />
      </Field>
      {shareExport.error && <Banner tone="danger" title={describeError(shareExport.error)} />}
      {shareExport.data === 0 && (
        <Banner tone="info" icon="information-circle" title={`No ${query.kind} in ${query.year}`} />
      )}
      <Button
        label={`Export ${query.kind}`}
        icon="share-outline"
        isLoading={shareExport.isPending}
        onPress={() => shareExport.mutate(query)}
      />
    </Sheet>
  );
}
