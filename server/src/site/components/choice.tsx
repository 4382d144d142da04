import type { ComponentChildren, VNode } from 'preact';

interface ChoiceProps {
  name: string;
  value: string;
  isChecked?: boolean;
  children: ComponentChildren;
}

/** A radio button drawn as a tile. */
export function Choice({ name, value, isChecked, children }: ChoiceProps): VNode {
  return (
    <label class="choice">
      <input type="radio" name={name} value={value} checked={isChecked} required />
      {children}
    </label>
  );
}
