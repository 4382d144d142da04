import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PhotoImage } from '@/components/photo/PhotoImage';
import { PhotoPicker } from '@/components/photo/PhotoPicker';
import { Text } from '@/components/Text';
import { SCENE_IMAGES } from '@/constants/scenes';
import { DARK_COLORS } from '@/constants/tokens';
import type { WebsiteForm } from '../useWebsiteForm';

interface HeroFieldProps extends Pick<WebsiteForm, 'control'> {
  defaultHeadline: string;
}

const IMAGE_STYLE = { height: 220 };
const HEADLINE_GRADIENT = ['transparent', DARK_COLORS.scrim, DARK_COLORS.background] as const;
const HEADLINE_STYLE = {
  position: 'absolute',
  bottom: 0,
  width: '100%',
  padding: 12,
  paddingTop: 32,
} as const;

/** The hero photo with the headline over it, as guests see them. */
export function HeroField({ control, defaultHeadline }: HeroFieldProps): ReactElement {
  const {
    field: { value: photoId, onChange },
  } = useController({ control, name: 'heroPhotoId' });
  const headline = useWatch({ control, name: 'headline' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Card className="overflow-hidden">
      <View>
        {photoId ? (
          <PhotoImage photoId={photoId} size="medium" style={IMAGE_STYLE} />
        ) : (
          <Image accessibilityLabel="" source={SCENE_IMAGES.sunrise} style={IMAGE_STYLE} />
        )}
        <LinearGradient colors={HEADLINE_GRADIENT} locations={[0, 0.4, 1]} style={HEADLINE_STYLE}>
          <Text variant="section" color="onPrimary" numberOfLines={5}>
            {headline.trim() || defaultHeadline}
          </Text>
        </LinearGradient>
      </View>
      <View className="flex-row flex-wrap gap-2 p-3">
        <Button
          isCompact
          label={photoId ? 'Change photo' : 'Choose a hero photo'}
          icon="image-outline"
          variant="tonal"
          className="grow"
          onPress={() => setIsPickerOpen(true)}
        />
        {photoId !== null && (
          <Button
            isCompact
            label="Remove"
            accessibilityLabel="Remove hero photo"
            variant="outline"
            className="grow"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isPickerOpen && (
        <PhotoPicker
          excludedIds={[]}
          maxCount={1}
          onSelect={([id]) => onChange(id)}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
