@layer base, components;

@layer base {
  /* The values match the app's tokens. */
  :root {
    --background: #f8fafc;
    --surface: #ffffff;
    --surface-muted: #f1f5f9;
    --border: #e2e8f0;
    --input-border: #cbd5e1;
    --text: #0f172a;
    --text-muted: #5b6b82;
    --primary: #0057ff;
    --on-primary: #ffffff;
    --link: #0057ff;
    --info: #1d4ed8;
    --info-tint: #e3edff;
    --success: #047857;
    --success-tint: #d1fae5;
    --warning: #a34a06;
    --warning-tint: #fef3c7;
    --danger: #b91c1c;
    --danger-tint: #fee9e9;
    --neutral: #475569;
    --neutral-tint: #e8edf4;
    --star: #f59e0b;
    --navy: #0f1b45;
    --radius-control: 12px;
    --radius-card: 16px;
    --shadow-card: 0 1px 3px rgb(15 23 42 / 6%);
    --shadow-raised: 0 12px 32px rgb(15 23 42 / 12%);
    --gutter: clamp(16px, 4vw, 56px);
  }

  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0b1220;
      --surface: #151f32;
      --surface-muted: #1e293b;
      --border: #26344b;
      --input-border: #3b4c68;
      --text: #f1f5f9;
      --text-muted: #9aa9bf;
      --primary: #2563eb;
      --link: #7fb0ff;
      --info: #93c5fd;
      --info-tint: #172c55;
      --success: #6ee7b7;
      --success-tint: #0c3530;
      --warning: #fcd34d;
      --warning-tint: #3a2c10;
      --danger: #fca5a5;
      --danger-tint: #421a20;
      --neutral: #cbd5e1;
      --neutral-tint: #26344b;
    }
  }

  * {
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
  }

  html {
    -webkit-text-size-adjust: 100%;
    scroll-padding-top: 12px;
  }

  body {
    display: flex;
    flex-direction: column;
    min-height: 100vh;
    background: var(--background);
    color: var(--text);
    font:
      400 1rem/1.6 Poppins,
      system-ui,
      sans-serif;
    overflow-wrap: break-word;
    text-wrap: pretty;
  }

  main {
    flex: 1;
    padding-bottom: clamp(40px, 6vw, 72px);
  }

  h1 {
    font-size: clamp(1.5rem, 1.2rem + 1.6vw, 2.375rem);
    line-height: 1.2;
  }

  h2 {
    font-size: clamp(1.3125rem, 1.15rem + 0.8vw, 1.75rem);
    line-height: 1.25;
  }

  h3 {
    font-size: 1.0625rem;
    font-weight: 600;
    line-height: 1.4;
  }

  strong {
    font-weight: 600;
  }

  a {
    color: var(--link);
  }

  img {
    display: block;
    max-width: 100%;
    height: auto;
  }

  button,
  input,
  select,
  textarea {
    color: inherit;
    font: inherit;
  }

  fieldset,
  legend {
    padding: 0;
    border: 0;
  }

  :focus-visible {
    outline: 3px solid var(--link);
    outline-offset: 2px;
  }
}
