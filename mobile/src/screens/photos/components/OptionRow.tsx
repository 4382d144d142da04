import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';

export function OptionRow({
  isSelected,
  ...rowProps
}: ListRowProps & { isSelected: boolean }): ReactElement {
  return (
    <ListRow
      {...rowProps}
      hasChevron={false}
      trailing={isSelected && <Icon name="checkmark-circle" size={24} color="link" />}
    />
  );
}
