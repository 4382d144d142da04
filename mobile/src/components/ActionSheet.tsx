import type { ReactElement } from 'react';
import type { Tone } from '@/constants/tokens';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => unknown;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {actions.map(({ label, description, icon, tone = 'info', onPress }) => (
          <ListRow
            key={label}
            title={label}
            titleColor={tone === 'danger' ? 'danger' : 'text'}
            subtitle={description}
            leading={<IconWell icon={icon} tone={tone} />}
            hasChevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
