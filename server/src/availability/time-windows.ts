import { BadRequestError } from '../common/errors/api-error.js';
import type { AvailabilityRuleDto, TimeWindowDto } from './dto/availability.dto.js';

const DEFAULT_WINDOW: TimeWindowDto = { start: '06:00', end: '18:00' };

export function sortWindows(windows: TimeWindowDto[]): TimeWindowDto[] {
  return windows.toSorted((first, second) => first.start.localeCompare(second.start));
}

function listWeekdayWindows(rules: AvailabilityRuleDto[], weekday: number): TimeWindowDto[] {
  return rules.filter((rule) => rule.weekday === weekday).map(({ start, end }) => ({ start, end }));
}

/** Windows may touch but not overlap. `subject` names their day in the error message. */
export function assertValidWindows(windows: TimeWindowDto[], subject: string): void {
  const sortedWindows = sortWindows(windows);
  for (const [index, { start, end }] of sortedWindows.entries()) {
    if (end <= start) {
      throw new BadRequestError(
        'INVALID_TIME_RANGE',
        `end ${end} must be after start ${start} on ${subject}`,
      );
    }
    const previous = sortedWindows[index - 1];
    if (previous && start < previous.end) {
      throw new BadRequestError(
        'OVERLAPPING_WINDOWS',
        `Window ${start}-${end} overlaps ${previous.start}-${previous.end} on ${subject}`,
      );
    }
  }
}

export function assertValidRules(rules: AvailabilityRuleDto[]): void {
  for (const weekday of new Set(rules.map((rule) => rule.weekday))) {
    assertValidWindows(listWeekdayWindows(rules, weekday), `weekday ${weekday}`);
  }
}

/** Returns the hours of `weekday`, else those of the next open weekday, else a default. */
export function getUsualWindows(rules: AvailabilityRuleDto[], weekday: number): TimeWindowDto[] {
  const week = Array.from({ length: 7 }, (_, dayOffset) =>
    listWeekdayWindows(rules, (weekday + dayOffset) % 7),
  );
  return week.find((windows) => windows.length > 0) ?? [DEFAULT_WINDOW];
}
