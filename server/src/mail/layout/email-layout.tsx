import type { VNode } from 'preact';
import type { EmailContent } from './email-content.js';

// Mail clients ignore style sheets, so every rule is inline.
const STYLES = {
  body: 'margin:0;padding:24px 12px;background:#F1F5F9;color:#0F172A;font:16px/1.55 Poppins,Segoe UI,Helvetica,Arial,sans-serif',
  card: 'max-width:560px;margin:0 auto;background:#FFFFFF;border-radius:16px;overflow:hidden',
  banner:
    'padding:22px 28px;background:#0057FF;background-image:linear-gradient(120deg,#003DBF,#0057FF,#0072E5);color:#FFFFFF;font-size:18px;font-weight:700',
  content: 'padding:28px',
  heading: 'margin:0 0 12px;font-size:24px;line-height:1.25',
  paragraph: 'margin:0 0 16px;white-space:pre-line',
  code: 'margin:0;padding:16px;border-radius:12px;background:#E3EDFF;color:#1D4ED8;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center',
  footnote: 'max-width:504px;margin:16px auto 0;color:#475569;font-size:13px;text-align:center',
};

export function EmailLayout({ content }: { content: EmailContent }): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{content.subject}</title>
      </head>
      <body style={STYLES.body}>
        <div role="main" style={STYLES.card}>
          <div style={STYLES.banner}>{content.senderName}</div>
          <div style={STYLES.content}>
            <h1 style={STYLES.heading}>{content.heading}</h1>
            {content.paragraphs.map((paragraph) => (
              <p style={STYLES.paragraph}>{paragraph}</p>
            ))}
            {content.code && <p style={STYLES.code}>{content.code}</p>}
          </div>
        </div>
        <div role="contentinfo" style={STYLES.footnote}>
          {content.footnote}
        </div>
      </body>
    </html>
  );
}
