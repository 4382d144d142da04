import type { ComponentChildren, VNode } from 'preact';
import type { CoverScene } from '../../trips/dto/trip.dto.js';
import { getScenePath } from '../assets/static-assets.js';

export interface EmptyStateProps {
  scene: CoverScene;
  title: string;
  message: string;
  /** The next action. */
  children?: ComponentChildren;
}

export function EmptyState({ scene, title, message, children }: EmptyStateProps): VNode {
  return (
    <div class="card empty-state">
      <img src={getScenePath(scene)} alt="" width={240} height={160} />
      <p class="card-title">{title}</p>
      <p class="muted">{message}</p>
      {children}
    </div>
  );
}
