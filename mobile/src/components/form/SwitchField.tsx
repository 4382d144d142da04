import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { ListRow, type ListRowProps } from '../ListRow';
import { Switch } from '../Switch';
import type { FieldBinding } from './useZodForm';

type SwitchFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output, boolean> &
  Pick<ListRowProps, 'title' | 'subtitle' | 'leading'>;

export function SwitchField<Input extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: SwitchFieldProps<Input, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <ListRow
      {...rowProps}
      trailing={<Switch label={rowProps.title} isOn={field.value} onChange={field.onChange} />}
    />
  );
}
