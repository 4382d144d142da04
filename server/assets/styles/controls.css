@layer components {
  .button {
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 52px;
    padding: 8px 22px;
    border: 1px solid transparent;
    border-radius: var(--radius-control);
    background: var(--primary);
    color: var(--on-primary);
    font-weight: 600;
    line-height: 1.3;
    text-align: center;
    text-decoration: none;
    overflow-wrap: anywhere;
    cursor: pointer;
  }

  .button:hover {
    filter: brightness(0.95);
  }

  .button:active {
    filter: brightness(0.88);
  }

  .button-secondary {
    border-color: var(--input-border);
    background: var(--surface);
    color: var(--text);
  }

  .button-small {
    min-height: 44px;
    padding-inline: 18px;
    font-size: 0.875rem;
  }

  .text-link {
    display: inline-flex;
    align-items: center;
    gap: 6px;
    width: fit-content;
    min-height: 44px;
    font-size: 0.9375rem;
    font-weight: 600;
    text-decoration: none;
  }

  .text-link:hover {
    text-decoration: underline;
  }

  .contact-links {
    display: flex;
    flex-wrap: wrap;
    column-gap: 28px;
  }

  .contact-links:empty {
    display: none;
  }

  .contact-links a {
    gap: 10px;
    font-weight: 500;
    line-height: 1.4;
  }

  .pager {
    justify-content: center;
    margin-top: 24px;
  }

  .stack > .pager {
    margin-top: 8px;
  }

  .field {
    display: grid;
    align-content: start;
    gap: 6px;
  }

  .field-row {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(100%, 240px), 1fr));
    gap: 16px;
  }

  .choices {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(max(76px, 26%), 1fr));
    gap: 8px;
    margin-top: 10px;
  }

  .choice {
    position: relative;
    display: grid;
    place-content: center;
    min-height: 46px;
    padding: 6px 2px;
    border: 1px solid var(--input-border);
    border-radius: var(--radius-control);
    font-size: 0.875rem;
    font-weight: 600;
    line-height: 1.4;
    text-align: center;
  }

  .choice small {
    font-size: 0.8125rem;
    font-weight: 400;
  }

  /* The radio button covers its tile, so its focus ring outlines the tile. */
  .choice input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }

  .choice:hover {
    border-color: var(--primary);
  }

  .choice:has(:checked) {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--on-primary);
    forced-color-adjust: none;
  }

  .error-link {
    display: block;
    width: fit-content;
    color: inherit;
  }

  .field-label {
    font-size: 0.875rem;
    font-weight: 600;
  }

  .field-label .caption {
    font-weight: 400;
  }

  .times-legend {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    column-gap: 12px;
    width: 100%;
  }

  .field-error {
    color: var(--danger);
    font-size: 0.875rem;
  }

  .input {
    width: 100%;
    min-height: 52px;
    padding: 12px 14px;
    border: 1px solid var(--input-border);
    border-radius: var(--radius-control);
    background: var(--surface);
    color: var(--text);
  }

  textarea.input {
    resize: vertical;
  }

  .input::placeholder {
    color: var(--text-muted);
  }

  .input:focus-visible {
    outline-width: 2px;
    outline-offset: -1px;
  }

  .input[aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
}
