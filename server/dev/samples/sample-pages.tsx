import type {
  GuestBooking,
  GuestBookingBusiness,
} from '../../src/bookings/guest-view/guest-booking.js';
import { DirectoryPage } from '../../src/site/directory/directory-page.js';
import { GuestBookingPage } from '../../src/site/guest-booking/guest-booking-page.js';
import type { CheckoutState } from '../../src/site/guest-booking/checkout-state.js';
import type { Guide } from '../../src/site/guides/guide.js';
import { renderPage } from '../../src/site/http/render-page.js';
import { renderErrorPage } from '../../src/site/layout/error-page.js';
import { FeedSection } from '../../src/site/reports/feed-section.js';
import { OPEN_LINK } from './sample-booking.js';

function buildGuide({ business, businessId, websiteUrl }: GuestBooking): Guide {
  return {
    ...business,
    id: businessId,
    path: new URL(websiteUrl).pathname,
    url: websiteUrl,
    today: '2027-03-01',
    lastBookableDate: '2028-03-01',
    homeWaters: 'Pine Island Sound, Florida',
    instantBook: true,
    hasReports: true,
    hasGallery: true,
    hasReviews: true,
  };
}

function renderLinkPage(
  booking: GuestBooking,
  checkout: Partial<CheckoutState>,
  paymentSetup: Partial<GuestBookingBusiness> = {},
): string {
  return renderPage(
    <GuestBookingPage
      guide={buildGuide(booking)}
      booking={{
        ...booking,
        business: { ...booking.business, ...paymentSetup },
        payments: [OPEN_LINK],
      }}
      checkout={{ isOffered: false, isUnavailable: false, paidLinkId: undefined, ...checkout }}
      review={undefined}
    />,
  );
}

/** Renders the states that the dev server, with its seed data and test checkout, never shows. */
export function renderSamplePages(booking: GuestBooking): Record<string, string> {
  const emptyPage = { items: [], nextCursor: null };
  return {
    'site-directory-empty': renderPage(
      <DirectoryPage url={new URL('/', booking.url).href} search="" guides={emptyPage}>
        <FeedSection page={emptyPage} cursor={undefined} />
      </DirectoryPage>,
    ),
    'site-error-too-large': renderErrorPage(413, '/'),
    'site-error-rate-limit': renderErrorPage(429, '/'),
    'site-error-server': renderErrorPage(500, '/'),
    'guest-booking-checkout-unavailable': renderLinkPage(booking, {
      isOffered: true,
      isUnavailable: true,
    }),
    'guest-booking-no-payment-setup': renderLinkPage(booking, {}),
    'guest-booking-payment-instructions': renderLinkPage(
      booking,
      {},
      {
        paymentInstructions:
          'Zelle (239) 555-0117, or pay online.\nAdd your trip date to the memo.',
        paymentUrl: 'https://pay.example.com/pine-island',
      },
    ),
  };
}
