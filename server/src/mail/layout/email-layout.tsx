import type { VNode } from 'preact';
import type { EmailContent, EmailDetail } from './email-content.js';

// Mail clients ignore style sheets, so every rule is inline.
const STYLES = {
  body: 'margin:0;padding:24px 12px;background:#F1F5F9;color:#0F172A;font:16px/1.55 Poppins,Segoe UI,Helvetica,Arial,sans-serif;overflow-wrap:anywhere',
  card: 'max-width:560px;margin:0 auto;background:#FFFFFF;border-radius:16px;overflow:hidden',
  banner:
    'padding:20px;background:#0057FF;background-image:linear-gradient(120deg,#003DBF,#0057FF,#0072E5);color:#FFFFFF;font-size:18px;font-weight:700',
  content: 'padding:24px 20px 12px',
  heading: 'margin:0 0 12px;font-size:24px;line-height:1.25',
  paragraph: 'margin:0 0 16px;white-space:pre-line',
  code: 'margin:0 0 16px;padding:16px;border-radius:12px;background:#E3EDFF;color:#1D4ED8;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center',
  details:
    'margin:0 0 16px;padding:10px 14px;border:1px solid #E2E8F0;border-radius:12px;background:#F8FAFC',
  detailRow: 'width:100%;border-spacing:0;font-size:15px',
  detailLabel:
    'padding:5px 16px 5px 0;color:#475569;font-weight:400;text-align:left;vertical-align:top;white-space:nowrap',
  detailValue: 'padding:5px 0;font-weight:600;text-align:right;white-space:pre-line',
  action:
    'display:block;margin:0 0 16px;padding:14px 20px;border-radius:12px;background:#0057FF;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none',
  sectionTitle: 'margin:0;padding-top:4px;font-size:16px',
  sectionText: 'margin:2px 0 12px;color:#475569;font-size:15px;white-space:pre-line',
  footnote: 'max-width:504px;margin:16px auto 0;color:#475569;font-size:13px;text-align:center',
};

/** A table of its own, so that a long label in another row does not narrow this row's value. */
function DetailRow({ label, value }: EmailDetail): VNode {
  return (
    <table role="presentation" style={STYLES.detailRow}>
      <tr>
        <td style={STYLES.detailLabel}>{label}</td>
        <td style={STYLES.detailValue}>{value}</td>
      </tr>
    </table>
  );
}

export function EmailLayout({ content }: { content: EmailContent }): VNode {
  const { heading, code, details = [], action, sections = [] } = content;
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
            {heading && <h1 style={STYLES.heading}>{heading}</h1>}
            {content.paragraphs.map((paragraph) => (
              <p style={STYLES.paragraph}>{paragraph}</p>
            ))}
            {code && <p style={STYLES.code}>{code}</p>}
            {details.length > 0 && (
              <div style={STYLES.details}>
                {details.map((detail) => (
                  <DetailRow {...detail} />
                ))}
              </div>
            )}
            {action && (
              <a href={action.url} style={STYLES.action}>
                {action.label}
              </a>
            )}
            {sections.map(({ title, text }) => (
              <div>
                <h2 style={STYLES.sectionTitle}>{title}</h2>
                <p style={STYLES.sectionText}>{text}</p>
              </div>
            ))}
          </div>
        </div>
        <div role="contentinfo" style={STYLES.footnote}>
          {content.footnote}
        </div>
      </body>
    </html>
  );
}
