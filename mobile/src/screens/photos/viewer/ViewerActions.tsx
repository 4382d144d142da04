import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState, useTransition } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '@/adapters/Adapters';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Photo } from '@/services/photoService';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showError } from '@/utils/feedback';
import { usePhotoDeletion } from '../usePhotoDeletion';

interface ViewerActionsProps {
  photo: Photo;
  /** Closes the viewer, which would cover the editor and the confirmation dialog. */
  onClose: () => void;
}

export function ViewerActions({ photo, onClose }: ViewerActionsProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { sharePhoto } = useAdapters();
  const deletion = usePhotoDeletion(photo.id);
  const [isSharing, startSharing] = useTransition();
  const [hasShareFailed, setHasShareFailed] = useState(false);

  function openShareSheet(): void {
    setHasShareFailed(false);
    startSharing(() => sharePhoto(photo.url).catch(() => setHasShareFailed(true)));
  }

  function editPhoto(): void {
    onClose();
    navigation.navigate('PhotoEditor', { photoId: photo.id });
  }

  async function deletePhoto(): Promise<void> {
    onClose();
    try {
      if (await requestConfirmation(await deletion.confirmation())) await deletion.onDelete();
    } catch (error) {
      showError(error);
    }
  }

  const actions = [
    { label: isSharing ? 'Sharing…' : 'Share', icon: 'share-outline', onPress: openShareSheet },
    { label: 'Edit', icon: 'create-outline', onPress: editPhoto },
    { label: 'Delete', icon: 'trash-outline', onPress: deletePhoto },
  ] as const;

  return (
    <View className="gap-2 bg-scrim px-4 pt-2" style={{ paddingBottom: insets.bottom + 8 }}>
      {hasShareFailed && (
        <Banner
          tone="danger"
          title="Couldn’t share this photo"
          message="Check your signal and try again."
        />
      )}
      <View className="flex-row">
        {actions.map(({ label, icon, onPress }) => (
          <Touchable
            key={icon}
            disabled={isSharing}
            onPress={() => void onPress()}
            className="min-h-[52px] flex-1 items-center justify-center gap-0.5"
          >
            <Icon name={icon} size={24} color="onPrimary" />
            <Text variant="tag" color="onPrimary">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
