import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SCENE_IMAGES, type SceneName } from '@/constants/scenes';
import { Button } from '../Button';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import type { LabelledAction } from '../LinkButton';
import { Text } from '../Text';

interface EmptyStateProps {
  scene: SceneName;
  title: string;
  message: string;
  action?: LabelledAction & { icon?: IconName };
}

/** "None yet": an illustration, the purpose of the screen and the next action. */
export function EmptyState({ scene, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Card className="overflow-hidden">
      <Image accessibilityLabel="" source={SCENE_IMAGES[scene]} style={{ height: 160 }} />
      <View className="gap-1 p-4">
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
        {action && <Button icon="add" {...action} className="mt-2.5" />}
      </View>
    </Card>
  );
}
