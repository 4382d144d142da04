import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '@/components/form/Field';
import { Touchable } from '@/components/Touchable';
import { SCENE_IMAGES, SCENE_NAMES } from '@/constants/scenes';
import type { TripForm } from '../tripForm';

export function SceneField({ control }: Pick<TripForm, 'control'>): ReactElement {
  const { field } = useController({ control, name: 'coverScene' });
  return (
    <Field label="Cover until you add a photo">
      <View role="radiogroup" aria-label="Cover" className="flex-row gap-1">
        {SCENE_NAMES.map((scene) => (
          <Touchable
            key={scene}
            role="radio"
            aria-label={`${scene} cover`}
            aria-checked={scene === field.value}
            onPress={() => field.onChange(scene)}
            className={`flex-1 rounded-control border-2 p-0.5 ${scene === field.value ? 'border-link' : 'border-transparent'}`}
          >
            <Image
              accessibilityLabel=""
              source={SCENE_IMAGES[scene]}
              style={{ height: 44, borderRadius: 8 }}
            />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
