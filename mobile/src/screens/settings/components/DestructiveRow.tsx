import type { ReactElement } from 'react';
import type { IconName } from '@/components/Icon';
import { IconWell } from '@/components/IconWell';
import { ListRow } from '@/components/ListRow';

interface DestructiveRowProps {
  title: string;
  icon: IconName;
  onPress: () => unknown;
}

export function DestructiveRow({ icon, ...rowProps }: DestructiveRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      titleColor="danger"
      leading={<IconWell icon={icon} tone="danger" />}
      hasChevron={false}
    />
  );
}
