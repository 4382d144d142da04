import type { ComponentChildren, VNode } from 'preact';
import { getScenePreviewPath, LOGO_PATH, TOUCH_ICON_PATH } from '../assets/static-assets.js';
import { STYLESHEET_PATH } from '../assets/stylesheet.js';

/** What search engines and link previews show of a page. */
export interface PageMetadata {
  /** The absolute, canonical address. */
  url: string;
  description: string;
  /** A raster image, as an absolute address or a path from the root. */
  imageUrl?: string;
  type?: 'website' | 'article';
  /** A schema.org object, without `@context`. */
  structuredData?: object;
}

interface DocumentProps {
  title: string;
  siteName: string;
  /** A page without metadata is private: it is not indexed and has no link preview. */
  metadata?: PageMetadata;
  children: ComponentChildren;
}

const MAX_DESCRIPTION_LENGTH = 200;

function shortenDescription(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  if (line.length <= MAX_DESCRIPTION_LENGTH) return line;
  return `${line.slice(0, MAX_DESCRIPTION_LENGTH).replace(/ \S*$/, '').toWellFormed()}…`;
}

/** Escapes `<`, so that no value can close the script element. */
function serializeStructuredData(data: object): string {
  return JSON.stringify({ '@context': 'https://schema.org', ...data }).replaceAll('<', '\\u003c');
}

function MetadataTags({
  title,
  siteName,
  metadata,
}: Required<Omit<DocumentProps, 'children'>>): VNode {
  const {
    url,
    imageUrl = getScenePreviewPath('sunrise'),
    type = 'website',
    structuredData,
  } = metadata;
  const description = shortenDescription(metadata.description);
  return (
    <>
      <meta name="description" content={description} />
      <link rel="canonical" href={url} />
      <meta property="og:type" content={type} />
      <meta property="og:site_name" content={siteName} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={url} />
      <meta property="og:image" content={new URL(imageUrl, url).href} />
      <meta name="twitter:card" content="summary_large_image" />
      {structuredData && (
        <script
          type="application/ld+json"
          dangerouslySetInnerHTML={{ __html: serializeStructuredData(structuredData) }}
        />
      )}
    </>
  );
}

export function Document({ title, siteName, metadata, children }: DocumentProps): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>{title.includes(siteName) ? title : `${title} · ${siteName}`}</title>
        {metadata ? (
          <MetadataTags title={title} siteName={siteName} metadata={metadata} />
        ) : (
          <>
            <meta name="robots" content="noindex, nofollow" />
            <meta name="referrer" content="no-referrer" />
          </>
        )}
        <link rel="icon" href={LOGO_PATH} />
        <link rel="apple-touch-icon" href={TOUCH_ICON_PATH} />
        <link rel="stylesheet" href={STYLESHEET_PATH} />
      </head>
      <body>
        <a class="button skip-link" href="#content">
          Skip to content
        </a>
        {children}
      </body>
    </html>
  );
}
