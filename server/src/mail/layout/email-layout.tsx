import type { VNode } from 'preact';
import type { EmailContent, EmailDetail } from './email-content.js';
import { DARK_STYLESHEET, getStyleProps } from './email-styles.js';

/** Uses `br` elements, because not every mail client supports `white-space`. */
function MultilineText({ text }: { text: string | null }): VNode {
  return <>{text?.split('\n').map((line, index) => [index > 0 && <br />, line])}</>;
}

/** A background, unlike an `img`, crops a photo of any shape without `object-fit`. */
function Cover({ url }: { url: string }): VNode {
  const props = getStyleProps('cover');
  return <div {...props} style={`${props.style};background-image:url(${url})`} />;
}

/** A table of its own, so that a long label in another row does not narrow this row's value. */
function DetailRow({ label, value, note }: EmailDetail): VNode {
  return (
    <table role="presentation" {...getStyleProps('detailRow')}>
      <tr>
        <td {...getStyleProps('detailLabel')}>{label}</td>
        <td {...getStyleProps('detailValue')}>
          {value}
          {note && <div {...getStyleProps('detailNote')}>{note}</div>}
        </td>
      </tr>
    </table>
  );
}

function CardContent({ content }: { content: EmailContent }): VNode {
  const { heading, paragraphs, code, detailGroups = [], action, sections = [] } = content;
  return (
    <div {...getStyleProps('content')}>
      {heading && <h1 {...getStyleProps('heading')}>{heading}</h1>}
      {paragraphs.map((paragraph) => (
        <p {...getStyleProps('paragraph')}>
          <MultilineText text={paragraph} />
        </p>
      ))}
      {code && <p {...getStyleProps('code')}>{code}</p>}
      {detailGroups.map((details) => (
        <div {...getStyleProps('detailGroup')}>
          {details.map((detail) => (
            <DetailRow {...detail} />
          ))}
        </div>
      ))}
      {action && (
        <a href={action.url} {...getStyleProps('action')}>
          {action.label}
        </a>
      )}
      {sections.map(({ title, text }) => (
        <>
          <h2 {...getStyleProps('sectionTitle')}>{title}</h2>
          <p {...getStyleProps('sectionText')}>
            <MultilineText text={text} />
          </p>
        </>
      ))}
    </div>
  );
}

export function EmailLayout({ content }: { content: EmailContent }): VNode {
  const Banner = content.heading ? 'p' : 'h1';
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="supported-color-schemes" content="light dark" />
        <title>{content.subject}</title>
        <style>{DARK_STYLESHEET}</style>
      </head>
      <body {...getStyleProps('body')}>
        <div role="main" {...getStyleProps('card')}>
          <Banner {...getStyleProps('banner')}>{content.senderName}</Banner>
          {content.coverUrl && <Cover url={content.coverUrl} />}
          <CardContent content={content} />
        </div>
        <div role="contentinfo" {...getStyleProps('footnote')}>
          <MultilineText text={content.footnote} />
        </div>
      </body>
    </html>
  );
}
