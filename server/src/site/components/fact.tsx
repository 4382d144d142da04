import type { ComponentChildren, VNode } from 'preact';
import { Icon } from './icon.js';

interface FactProps {
  icon: string;
  label: string;
  children: ComponentChildren;
}

/** A labelled value beside an icon. Line breaks in the value are kept. */
export function Fact({ icon, label, children }: FactProps): VNode {
  return (
    <div class="fact">
      <span class="icon-well tone-info">
        <Icon icon={icon} />
      </span>
      <div>
        <p class="caption">{label}</p>
        <div class="multiline">{children}</div>
      </div>
    </div>
  );
}
