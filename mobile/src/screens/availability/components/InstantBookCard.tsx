import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Switch } from '@/components/Switch';

interface InstantBookCardProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function InstantBookCard({ isOn, onChange }: InstantBookCardProps): ReactElement {
  return (
    <ListCard>
      <ListRow
        title="Instant Book"
        subtitle={isOn ? 'Guests are confirmed right away' : 'You confirm each request'}
        leading={<IconWell icon="flash" tone="warning" />}
        trailing={<Switch label="Instant Book" isOn={isOn} onChange={onChange} />}
      />
    </ListCard>
  );
}
