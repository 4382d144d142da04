import { getScenePath } from '../assets/static-assets.js';
import { renderPage } from '../http/render-page.js';
import { PlatformLayout } from './platform-layout.js';

interface ErrorText {
  title: string;
  message: string;
}

const TEXTS_BY_STATUS: Partial<Record<number, ErrorText>> = {
  404: {
    title: 'Page not found',
    message: 'This one got away. The link may be incomplete, or the page may have been removed.',
  },
  413: { title: 'That was too much text', message: 'Go back, shorten it and send it again.' },
  429: { title: 'Too many attempts', message: 'Wait a few minutes, then go back and try again.' },
};

const CLIENT_ERROR_TEXT: ErrorText = {
  title: 'We couldn’t read that request',
  message: 'Check that the link is complete, or go back and try again.',
};

const SERVER_ERROR_TEXT: ErrorText = {
  title: 'Something went wrong',
  message: 'The problem is on our side. Reload the page in a moment.',
};

/** Under a guide's website, such as at a deactivated trip, the page leads back to that website. */
export function renderErrorPage(statusCode: number, requestPath: string): string {
  const websitePath = /^\/guides\/[\w-]+(?=\/.)/.exec(requestPath)?.[0];
  const { title, message } =
    TEXTS_BY_STATUS[statusCode] ?? (statusCode < 500 ? CLIENT_ERROR_TEXT : SERVER_ERROR_TEXT);
  return renderPage(
    <PlatformLayout title={title}>
      <div class="container section empty-state">
        <img src={getScenePath('dusk')} alt="" width={360} height={240} />
        <h1>{title}</h1>
        <p class="muted">{message}</p>
        <a
          class={statusCode === 404 ? 'button' : 'button button-secondary'}
          href={websitePath ?? '/'}
        >
          {websitePath ? 'See this guide’s trips' : 'Browse guides'}
        </a>
      </div>
    </PlatformLayout>,
  );
}
