import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { AvailabilityRule } from '@/services/availabilityService';
import { formatWindows } from '@/utils/formatHours';
import { formatCount } from '@/utils/formatText';
import {
  formatWeekday,
  listOpenWeekdays,
  listWeekdayWindows,
  replaceWindows,
  WEEKDAYS,
} from '../weeklyHours';

interface WeekdayCheckboxProps {
  weekday: number;
  isChecked: boolean;
  onPress: () => void;
}

function WeekdayCheckbox({ weekday, isChecked, onPress }: WeekdayCheckboxProps): ReactElement {
  return (
    <View className="w-1/3 p-1">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={formatWeekday(weekday)}
        onPress={onPress}
        className={`min-h-11 flex-row items-center gap-2 rounded-control border px-3 ${isChecked ? 'border-link bg-infoTint' : 'border-inputBorder'}`}
      >
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          color={isChecked ? 'link' : 'textMuted'}
        />
        <Text variant="label" color={isChecked ? 'info' : 'text'}>
          {formatWeekday(weekday, 'EEE')}
        </Text>
      </Touchable>
    </View>
  );
}

interface CopyHoursFormProps {
  rules: AvailabilityRule[];
  initialWeekday: number;
  onSubmit: (rules: AvailabilityRule[]) => void;
}

/** Closed weekdays start unchecked, so that a copy opens no day by accident. */
export function CopyHoursForm({
  rules,
  initialWeekday,
  onSubmit,
}: CopyHoursFormProps): ReactElement {
  const openWeekdays = listOpenWeekdays(rules);
  const [sourceWeekday, setSourceWeekday] = useState(initialWeekday);
  const [checkedWeekdays, setCheckedWeekdays] = useState(openWeekdays);
  const windows = listWeekdayWindows(rules, sourceWeekday);
  const targetWeekdays = checkedWeekdays.filter((weekday) => weekday !== sourceWeekday);

  function toggleWeekday(weekday: number): void {
    const others = checkedWeekdays.filter((other) => other !== weekday);
    setCheckedWeekdays(checkedWeekdays.includes(weekday) ? others : [...others, weekday]);
  }

  return (
    <>
      <Field label="From" hint={formatWindows(windows)}>
        <SegmentedControl
          label="Copy from"
          options={openWeekdays.map((value) => ({ value, label: formatWeekday(value, 'EEEEEE') }))}
          value={sourceWeekday}
          onChange={setSourceWeekday}
        />
      </Field>
      <Field label="To">
        <View className="-m-1 flex-row flex-wrap">
          {WEEKDAYS.filter((weekday) => weekday !== sourceWeekday).map((weekday) => (
            <WeekdayCheckbox
              key={weekday}
              weekday={weekday}
              isChecked={checkedWeekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </View>
      </Field>
      <Button
        label={`Copy to ${formatCount(targetWeekdays.length, 'day')}`}
        isDisabled={targetWeekdays.length === 0}
        className="mt-1"
        onPress={() => onSubmit(replaceWindows(rules, targetWeekdays, windows))}
      />
    </>
  );
}
