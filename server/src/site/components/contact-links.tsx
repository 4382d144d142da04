import { callOutline, mailOutline } from 'ionicons/icons';
import type { VNode } from 'preact';
import type { Guide } from '../guides/guide.js';
import { Icon } from './icon.js';

/** Drops separators, and a trailing note such as "ext. 2", which a phone would dial as digits. */
function buildPhoneUrl(phone: string): string {
  // In "+44 (0)20 …" the bracketed 0 is dialled only without the country code.
  const number = /\+?[\s(]*\d[^a-z,;#]*/i.exec(phone.replace(/(?<=\+\d+\s*)\(0\)/, ''))?.[0] ?? '';
  return `tel:${number.replace(/[^\d+]/g, '')}`;
}

/** Renders nothing for a guide without public contact details. */
export function ContactButtons({ guide }: { guide: Guide }): VNode | null {
  const { contactPhone, contactEmail } = guide;
  if (!contactPhone && !contactEmail) return null;
  return (
    <div class="cluster">
      {contactPhone && (
        <a class="button button-secondary button-small" href={buildPhoneUrl(contactPhone)}>
          <Icon icon={callOutline} />
          Call us
        </a>
      )}
      {contactEmail && (
        <a class="button button-secondary button-small" href={`mailto:${contactEmail}`}>
          <Icon icon={mailOutline} />
          Email us
        </a>
      )}
    </div>
  );
}

/** The phone number and address in full. A long address wraps at its `@` or a dot. */
export function ContactLinks({ guide: { contactPhone, contactEmail } }: { guide: Guide }): VNode {
  return (
    <div class="contact-links">
      {contactPhone && (
        <a class="text-link" href={buildPhoneUrl(contactPhone)}>
          <Icon icon={callOutline} />
          <span>{contactPhone}</span>
        </a>
      )}
      {contactEmail && (
        <a class="text-link" href={`mailto:${contactEmail}`}>
          <Icon icon={mailOutline} />
          <span>{contactEmail.split(/(?=[@.])/).map((part) => [<wbr />, part])}</span>
        </a>
      )}
    </div>
  );
}
