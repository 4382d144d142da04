import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { SHADOWS } from '@/constants/tokens';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** Replaces the default padding and gap. */
  className?: string;
  onPress?: () => void;
}

export function Card({ className = 'gap-3 p-4', onPress, children }: CardProps): ReactElement {
  const cardClassName = `rounded-card border border-border bg-surface ${className}`;
  return onPress ? (
    <Touchable onPress={onPress} style={SHADOWS.card} className={cardClassName}>
      {children}
    </Touchable>
  ) : (
    <View style={SHADOWS.card} className={cardClassName}>
      {children}
    </View>
  );
}
