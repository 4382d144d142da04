import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateTimeBox } from '@/components/form/DateTimeBox';
import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/IconButton';
import { LinkButton } from '@/components/LinkButton';
import { formatWindow } from '@/utils/formatHours';
import { END_OF_DAY, START_OF_DAY, type TimeWindow } from '@/utils/openHours';
import { addWindow, findWindowError, MAX_WINDOW_COUNT } from '../windowEditing';

interface WindowRowProps {
  window: TimeWindow;
  hasLabels: boolean;
  error: string | undefined;
  onChange: (window: TimeWindow) => void;
  onRemove: (() => void) | undefined;
}

function WindowRow({ window, hasLabels, error, onChange, onRemove }: WindowRowProps): ReactElement {
  return (
    <Field error={error}>
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <Field label={hasLabels ? 'From' : undefined}>
            <DateTimeBox
              mode="time"
              label="From"
              value={window.start}
              isInvalid={error !== undefined}
              onChange={(start) => onChange({ ...window, start })}
            />
          </Field>
        </View>
        <View className="flex-1">
          {/* A picker has no 24:00, so midnight as an end means the end of the day. */}
          <Field label={hasLabels ? 'Until' : undefined}>
            <DateTimeBox
              mode="time"
              label="Until"
              value={window.end === END_OF_DAY ? START_OF_DAY : window.end}
              isInvalid={error !== undefined}
              onChange={(end) =>
                onChange({ ...window, end: end === START_OF_DAY ? END_OF_DAY : end })
              }
            />
          </Field>
        </View>
        {onRemove && (
          <View className="-ml-2 -mr-2.5 mb-1">
            <IconButton
              isPlain
              icon="trash-outline"
              color="textMuted"
              label={`Remove ${formatWindow(window)}`}
              onPress={onRemove}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

interface WindowsEditorProps {
  windows: TimeWindow[];
  onChange: (windows: TimeWindow[]) => void;
}

/** Edits one day's windows, of which there is always at least one, and shows their first error. */
export function WindowsEditor({ windows, onChange }: WindowsEditorProps): ReactElement {
  const error = findWindowError(windows);
  const replaceWindow = (index: number, replacements: TimeWindow[]): void =>
    onChange([...windows.slice(0, index), ...replacements, ...windows.slice(index + 1)]);
  return (
    <View className="gap-2">
      {windows.map((window, index) => (
        <WindowRow
          key={index}
          window={window}
          hasLabels={index === 0}
          error={error?.index === index ? error.message : undefined}
          onChange={(nextWindow) => replaceWindow(index, [nextWindow])}
          onRemove={windows.length > 1 ? (): void => replaceWindow(index, []) : undefined}
        />
      ))}
      {windows.length < MAX_WINDOW_COUNT && (
        <LinkButton
          label="Add hours"
          icon="add"
          className="self-start"
          onPress={() => onChange(addWindow(windows))}
        />
      )}
    </View>
  );
}
