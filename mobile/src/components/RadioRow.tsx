import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'trailing'> {
  isSelected: boolean;
  onSelect: () => void;
}

/** A list row that is one choice of a radio group. */
export function RadioRow({
  isSelected,
  onSelect,
  trailing,
  ...rowProps
}: RadioRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <ListRow
        {...rowProps}
        trailing={
          <>
            {trailing}
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={isSelected ? 'link' : 'textMuted'}
              size={24}
            />
          </>
        }
      />
    </Touchable>
  );
}
