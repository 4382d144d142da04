import { timeOutline } from 'ionicons/icons';
import type { VNode } from 'preact';
import { formatDate, formatTime } from '../../common/format/format-time.js';
import { Choice } from '../components/choice.js';
import { Notice } from '../components/notice.js';
import { TimesLegend } from '../components/times-legend.js';
import type { Guide } from '../guides/guide.js';

interface AlternativeTimesProps {
  guide: Guide;
  localStarts: string[];
  calendarPath: string;
}

/** Replaces a time that is not open. It is part of the form, so the typed details stay. */
export function AlternativeTimes({
  guide,
  localStarts,
  calendarPath,
}: AlternativeTimesProps): VNode {
  return (
    <div id="localStart" class="card card-body stack">
      <Notice tone="warning" icon={timeOutline}>
        <strong>That time is no longer open.</strong>{' '}
        {localStarts.length > 0 ? 'Choose another one below.' : 'No other time is open near it.'}
      </Notice>
      {localStarts.length > 0 && (
        <fieldset>
          <TimesLegend label="Nearest open times" timeZone={guide.timeZone} />
          <div class="choices alternative-times">
            {localStarts.map((localStart) => (
              <Choice name="localStart" value={localStart}>
                <small>{formatDate(localStart)}</small> {formatTime(localStart)}
              </Choice>
            ))}
          </div>
        </fieldset>
      )}
      <a class="button button-secondary button-small" href={calendarPath}>
        See all open dates
      </a>
    </div>
  );
}
