import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { type LabelledAction, LinkButton } from './LinkButton';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: LabelledAction;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="mt-1 flex-row items-center gap-3">
        <Text role="heading" aria-level={2} variant="section" className="flex-1">
          {title}
        </Text>
        {action && <LinkButton {...action} className="-my-2.5" />}
      </View>
      {children}
    </View>
  );
}
