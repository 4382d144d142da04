import { flash } from 'ionicons/icons';
import type { VNode } from 'preact';
import { Pill } from './pill.js';

export function InstantBookPill(): VNode {
  return (
    <Pill tone="success" icon={flash}>
      Instant Book
    </Pill>
  );
}
