import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface ScreenHeaderProps extends PropsWithChildren {
  title: string;
  /** A tab has no button, a detail has Back, and an editor has Close. */
  kind?: 'tab' | 'detail' | 'editor';
}

/** `children` are the actions on the right. */
export function ScreenHeader({
  title,
  kind = 'detail',
  children,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 py-2.5">
      {kind === 'detail' && (
        <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      )}
      {kind === 'editor' && (
        <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
      )}
      <Text
        role="heading"
        variant={kind === 'tab' ? 'title' : 'heading'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.1}
        className={`min-w-0 flex-1 ${kind === 'tab' ? '' : 'ml-1'}`}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
