import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { ListCard } from './ListCard';

/** A group of `RadioRow`s. `label` is its accessible name. */
export function RadioCard({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListCard>{children}</ListCard>
    </View>
  );
}
