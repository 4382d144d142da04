import type { ComponentChildren, VNode } from 'preact';
import type { CoverSource } from '../assets/cover-source.js';
import { Cover } from './cover.js';

/** The top of a landing page: white text on a darkened picture. */
export function Hero({ children, ...cover }: CoverSource & { children: ComponentChildren }): VNode {
  return (
    <div class="hero">
      <Cover {...cover} variant="hero" />
      <div class="container">
        <div class="hero-content">{children}</div>
      </div>
    </div>
  );
}
