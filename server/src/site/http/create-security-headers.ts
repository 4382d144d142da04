import type { SecurityHeadersOptions } from '@nestjs/common';
import type { AppOptions } from '../../common/config/app-options.js';

/** Pages run no script and have no inline style, and the policy permits neither. */
export function createSecurityHeaders({
  config,
  allowsFraming,
  paymentProvider,
}: AppOptions): SecurityHeadersOptions {
  const { origin, protocol } = new URL(config.publicUrl);
  const isHttps = protocol === 'https:';
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: "'none'",
        baseUri: "'none'",
        fontSrc: "'self'",
        styleSrc: "'self'",
        imgSrc: ["'self'", origin],
        // Browsers also apply this to a form's redirect, such as the one to a payment provider.
        formAction: paymentProvider ? ["'self'", paymentProvider.checkoutOrigin] : "'self'",
        frameAncestors: allowsFraming ? '*' : "'none'",
        upgradeInsecureRequests: isHttps,
      },
    },
    xFrameOptions: !allowsFraming && { action: 'deny' },
    // Mail clients and the browser preview load photos from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // The address of a booking page holds its access token.
    referrerPolicy: { policy: 'no-referrer' },
    // Browsers reject these three over plain HTTP.
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    strictTransportSecurity: isHttps,
  };
}
