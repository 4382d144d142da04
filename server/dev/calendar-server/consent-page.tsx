import { render } from 'preact-render-to-string';

export const SAMPLE_GOOGLE_EMAIL = 'sam@example.com';

export function renderConsentPage(scopes: string[]): string {
  const page = (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Google stand-in</title>
      </head>
      <body style="max-width:420px;margin:32px auto;padding:0 16px;font:16px/1.5 sans-serif">
        <h1>Google stand-in</h1>
        <p>Skiffbook asks to read your calendars. Any address has sample calendars.</p>
        <form method="post" style="display:grid;gap:16px">
          <label>
            Email <input name="email" type="email" value={SAMPLE_GOOGLE_EMAIL} required />
          </label>
          {scopes.map((scope) => (
            <label>
              <input name="scope" type="checkbox" value={scope} checked /> {scope.split('/').at(-1)}
            </label>
          ))}
          <button name="decision" value="allow">
            Allow
          </button>
          <button name="decision" value="deny">
            Cancel
          </button>
        </form>
      </body>
    </html>
  );
  return `<!doctype html>${render(page)}`;
}
