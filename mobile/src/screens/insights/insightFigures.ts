import type { PillProps } from '@/components/Pill';

const MAX_SHOWN_PERCENT = 999;

interface Change {
  pill: PillProps;
  /** The pill as a screen reader says it. */
  description: string;
}

/** Compares a figure with the period before. Without an earlier figure there is no percentage. */
export function describeChange(current: number, previous: number): Change | undefined {
  if (previous === 0) return undefined;
  const percent = Math.round((100 * Math.abs(current - previous)) / previous);
  const label = percent > MAX_SHOWN_PERCENT ? `${MAX_SHOWN_PERCENT}%+` : `${percent}%`;
  if (percent === 0) return { pill: { label, tone: 'neutral' }, description: 'no change' };
  return current > previous
    ? { pill: { label, tone: 'success', icon: 'arrow-up' }, description: `up ${percent}%` }
    : { pill: { label, tone: 'danger', icon: 'arrow-down' }, description: `down ${percent}%` };
}

/** Converts counts to whole percentages that add up to 100, by the largest remainder method. */
export function calculatePercentages(counts: number[]): number[] {
  const total = counts.reduce((sum, count) => sum + count, 0);
  if (total === 0) return counts;
  const shares = counts.map((count) => ({ percent: (100 * count) / total }));
  const missingPoints = shares.reduce((rest, { percent }) => rest - Math.floor(percent), 100);
  const roundedUpShares = [...shares]
    .sort((first, second) => (second.percent % 1) - (first.percent % 1))
    .slice(0, missingPoints);
  return shares.map(
    (share) => Math.floor(share.percent) + (roundedUpShares.includes(share) ? 1 : 0),
  );
}
