import { arrowForward } from 'ionicons/icons';
import type { ComponentChildren, VNode } from 'preact';
import { Icon } from './icon.js';

interface SectionProps {
  id: string;
  title: string;
  link?: { href: string; label: string };
  children: ComponentChildren;
}

/** A full-width block of a page, under a second-level heading. */
export function Section({ id, title, link, children }: SectionProps): VNode {
  return (
    <section id={id} class="container section">
      <div class="section-heading">
        <h2>{title}</h2>
        {link && (
          <a class="text-link" href={link.href}>
            {link.label}
            <Icon icon={arrowForward} />
          </a>
        )}
      </div>
      {children}
    </section>
  );
}
