import type { ComponentChildren, VNode } from 'preact';
import { Icon } from './icon.js';
import type { Tone } from './tone.js';

interface NoticeProps {
  tone: Tone;
  icon: string;
  children: ComponentChildren;
}

export function Notice({ tone, icon, children }: NoticeProps): VNode {
  return (
    <div class={`notice tone-${tone}`} role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon icon={icon} />
      <div>{children}</div>
    </div>
  );
}
