import { locationSharp } from 'ionicons/icons';
import type { VNode } from 'preact';
import { Icon } from './icon.js';

export function HomeWaters({ text }: { text: string }): VNode | null {
  if (!text) return null;
  return (
    <p class="home-waters">
      <Icon icon={locationSharp} />
      <span>{text}</span>
    </p>
  );
}
