import type { ReactElement } from 'react';
import { usePhotoMap } from '@/services/photoService';
import { fitRegion } from '@/utils/mapRegion';
import { Skeleton } from '../query/Skeleton';
import { Sheet } from '../Sheet';
import { PinMap, type PinChoice } from './PinMap';

interface PinPickerProps extends PinChoice {
  onDismiss: () => void;
}

/** Open while it is mounted. Without a `value`, it starts over the waters of earlier photos. */
export function PinPicker({ value, onConfirm, onDismiss }: PinPickerProps): ReactElement {
  const { data, isPending } = usePhotoMap({});
  return (
    <Sheet
      isFullHeight
      title="Drop a pin"
      subtitle="Guests never see your pins"
      onClose={onDismiss}
    >
      {!value && isPending ? (
        <Skeleton heights={[420, 52]} />
      ) : (
        <PinMap
          initialRegion={fitRegion(value ? [value] : (data?.pins ?? []))}
          value={value}
          onConfirm={onConfirm}
        />
      )}
    </Sheet>
  );
}
