import { type ReactElement, useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/query/QueryView';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { SegmentedControl } from '@/components/SegmentedControl';
import { type PeriodDays, useInsights } from '@/services/insightsService';
import { ExportSheet } from './components/ExportSheet';
import { InsightsSummary } from './components/InsightsSummary';

const PERIOD_OPTIONS = ([30, 90, 365] as const).map((value) => ({ value, label: `${value} days` }));

export function InsightsScreen(): ReactElement {
  const [periodDays, setPeriodDays] = useState<PeriodDays>(30);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const insightsQuery = useInsights(periodDays);
  const exportYears = insightsQuery.data?.exportYears;

  const header = (
    <ScreenHeader title="Insights">
      <IconButton
        icon="download-outline"
        label="Export"
        isDisabled={!exportYears}
        onPress={() => setIsExportOpen(true)}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <ScrollBody>
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={periodDays}
          onChange={setPeriodDays}
        />
        <QueryView query={insightsQuery} subject="your insights" skeletonHeights={[140, 240, 176]}>
          {(insights) => <InsightsSummary insights={insights} />}
        </QueryView>
      </ScrollBody>
      {isExportOpen && exportYears && (
        <ExportSheet exportYears={exportYears} onClose={() => setIsExportOpen(false)} />
      )}
    </Screen>
  );
}
