import { formatWindow } from '@/utils/formatHours';
import { convertHourToTime } from '@/utils/localTime';
import { convertTimeToMinutes, type TimeWindow } from '@/utils/openHours';

export const MAX_WINDOW_COUNT = 12;

const NEW_WINDOW_HOURS = 4;

interface WindowError {
  index: number;
  message: string;
}

/** Finds the first window that is inverted, or that overlaps one listed before it. */
export function findWindowError(windows: TimeWindow[]): WindowError | undefined {
  for (const [index, window] of windows.entries()) {
    if (window.end <= window.start) return { index, message: 'The end must be after the start.' };
    const overlappedWindow = windows
      .slice(0, index)
      .find((other) => other.start < window.end && window.start < other.end);
    if (overlappedWindow) {
      return {
        index,
        message: `${formatWindow(window)} overlaps ${formatWindow(overlappedWindow)}.`,
      };
    }
  }
  return undefined;
}

/** Adds a window after the last one, or before the first when the day has no room at its end. */
export function addWindow(windows: TimeWindow[]): TimeWindow[] {
  const hours = windows.flatMap(({ start, end }) =>
    [start, end].map((time) => convertTimeToMinutes(time) / 60),
  );
  const buildWindow = (startHour: number): TimeWindow => ({
    start: convertHourToTime(Math.max(startHour, 0)),
    end: convertHourToTime(Math.min(startHour + NEW_WINDOW_HOURS, 24)),
  });
  const nextHour = Math.ceil(Math.max(...hours)) + 1;
  if (nextHour < 24) return [...windows, buildWindow(nextHour)];
  const endHour = Math.max(Math.floor(Math.min(...hours)) - 1, 1);
  return [buildWindow(endHour - NEW_WINDOW_HOURS), ...windows];
}
