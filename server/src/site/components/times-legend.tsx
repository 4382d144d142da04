import type { VNode } from 'preact';
import { getTimeZoneName } from '../../common/time/get-time-zone-name.js';

/** Labels a group of times, and names their zone. */
export function TimesLegend({ label, timeZone }: { label: string; timeZone: string }): VNode {
  return (
    <legend class="field-label times-legend">
      <span>{label}</span> <span class="caption">{getTimeZoneName(timeZone)}</span>
    </legend>
  );
}
