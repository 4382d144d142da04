import type { VNode } from 'preact';
import { Pill } from '../components/pill.js';

export function SpeciesPills({ species }: { species: string[] }): VNode | null {
  if (species.length === 0) return null;
  return (
    <p class="cluster">
      {species.map((name) => (
        <Pill tone="info">{name}</Pill>
      ))}
    </p>
  );
}
