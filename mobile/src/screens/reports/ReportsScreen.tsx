import type { ReactElement } from 'react';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';

export function ReportsScreen(): ReactElement {
  return <Screen header={<ScreenHeader kind="tab" title="Reports" />} />;
}
