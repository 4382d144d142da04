import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '@/adapters/Adapters';
import { parseExif } from '@/services/uploads/parseExif';
import type { DevicePhoto } from '@/services/uploads/queuePhotos';
import { showToast } from '@/utils/feedback';
import { Button } from '../Button';
import { type DeviceProblem, DeviceProblemBanner } from './DeviceProblemBanner';

const NO_POSITION_MESSAGES = {
  denied: 'Location access is off, so this photo has no pin. You can drop one by hand.',
  unavailable: 'Couldn’t find where you are, so this photo has no pin. You can drop one by hand.',
};

interface PhotoSourceButtonsProps {
  maxCount: number;
  /** Receives at least one photo. The pressed button is busy until it settles. */
  onPick: (photos: DevicePhoto[]) => unknown;
}

/** Camera and Library. A camera shot without GPS tags takes the device's position. */
export function PhotoSourceButtons({ maxCount, onPick }: PhotoSourceButtonsProps): ReactElement {
  const { takePhoto, pickPhotos, getPosition } = useAdapters();
  const [busyLabel, setBusyLabel] = useState<string | null>(null);
  const [problem, setProblem] = useState<DeviceProblem | null>(null);

  async function getCameraPhotos(): Promise<DevicePhoto[]> {
    const images = await takePhoto();
    if (images === 'denied') setProblem('cameraDenied');
    if (images === 'denied' || !images[0]) return [];

    const { uri, exif } = images[0];
    const fields = { ...parseExif(exif), takenAt: new Date().toISOString() };
    if (fields.lat !== undefined) return [{ uri, fields }];

    const position = await getPosition();
    if (typeof position === 'object') return [{ uri, fields: { ...fields, ...position } }];
    // A toast, because the picker that holds these buttons is about to close.
    showToast('info', NO_POSITION_MESSAGES[position]);
    return [{ uri, fields }];
  }

  async function getLibraryPhotos(): Promise<DevicePhoto[]> {
    return (await pickPhotos(maxCount)).map(({ uri, exif }) => ({ uri, fields: parseExif(exif) }));
  }

  const sources = [
    { label: 'Camera', icon: 'camera-outline', getPhotos: getCameraPhotos },
    { label: 'Library', icon: 'images-outline', getPhotos: getLibraryPhotos },
  ] as const;

  async function openSource({ label, getPhotos }: (typeof sources)[number]): Promise<void> {
    setBusyLabel(label);
    setProblem(null);
    try {
      const photos = await getPhotos();
      if (photos.length > 0) await onPick(photos);
    } catch {
      setProblem('pickerFailed');
    }
    setBusyLabel(null);
  }

  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        {sources.map((source) => (
          <Button
            key={source.label}
            label={source.label}
            icon={source.icon}
            variant="tonal"
            className="flex-1"
            isLoading={busyLabel === source.label}
            isDisabled={maxCount === 0 || (busyLabel !== null && busyLabel !== source.label)}
            onPress={() => openSource(source)}
          />
        ))}
      </View>
      {problem && <DeviceProblemBanner problem={problem} />}
    </View>
  );
}
