import type { ComponentChildren, VNode } from 'preact';
import { Icon } from './icon.js';
import type { Tone } from './tone.js';

interface PillProps {
  tone: Tone;
  icon?: string;
  children: ComponentChildren;
}

export function Pill({ tone, icon, children }: PillProps): VNode {
  return (
    <span class={`pill tone-${tone}`}>
      {icon && <Icon icon={icon} />}
      {children}
    </span>
  );
}
