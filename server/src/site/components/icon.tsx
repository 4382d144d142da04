import type { VNode } from 'preact';

const DATA_URL_PREFIX = 'data:image/svg+xml;utf8,';

/** A decorative icon in the size and color of its text. `icon` is an export of `ionicons/icons`. */
export function Icon({ icon }: { icon: string }): VNode {
  const markup = icon.slice(DATA_URL_PREFIX.length);
  return <span class="icon" aria-hidden="true" dangerouslySetInnerHTML={{ __html: markup }} />;
}
