@layer components {
  .muted {
    color: var(--text-muted);
  }

  .caption {
    color: var(--text-muted);
    font-size: 0.875rem;
  }

  .multiline {
    white-space: pre-line;
  }

  .figure {
    font-size: 1.5rem;
    font-weight: 700;
    line-height: 1.25;
  }

  .icon {
    display: inline-flex;
    flex: none;
    width: 1.2em;
    height: 1.2em;
  }

  /* The markup of the Ionicons package expects these three classes. */
  .ionicon {
    width: 100%;
    fill: currentColor;
    stroke: currentColor;
  }

  .ionicon-fill-none {
    fill: none;
  }

  .ionicon-stroke-width {
    stroke-width: 32px;
  }

  .tone-info {
    background: var(--info-tint);
    color: var(--info);
  }

  .tone-success {
    background: var(--success-tint);
    color: var(--success);
  }

  .tone-warning {
    background: var(--warning-tint);
    color: var(--warning);
  }

  .tone-danger {
    background: var(--danger-tint);
    color: var(--danger);
  }

  .tone-neutral {
    background: var(--neutral-tint);
    color: var(--neutral);
  }

  .pill {
    display: inline-flex;
    align-items: center;
    gap: 5px;
    width: fit-content;
    padding: 3px 11px;
    border-radius: 14px;
    font-size: 0.8125rem;
    font-weight: 600;
  }

  .pill .icon {
    font-size: 0.85em;
  }

  .notice {
    display: flex;
    gap: 10px;
    padding: 14px 16px;
    border-radius: var(--radius-control);
    font-size: 0.9375rem;
  }

  .notice > .icon {
    margin-top: 3px;
  }

  .icon-well {
    display: grid;
    flex: none;
    place-items: center;
    width: 44px;
    height: 44px;
    border-radius: var(--radius-control);
    font-size: 1.125rem;
  }

  .fact {
    display: flex;
    gap: 14px;
    font-size: 0.9375rem;
    line-height: 1.5;
  }

  .card {
    position: relative;
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: var(--radius-card);
    background: var(--surface);
    box-shadow: var(--shadow-card);
  }

  .card-body {
    padding: clamp(16px, 2vw, 20px);
  }

  .card-cover {
    width: 100%;
    aspect-ratio: 19 / 10;
    background: var(--neutral-tint);
    object-fit: cover;
  }

  .card-title {
    font-size: 1.0625rem;
    font-weight: 600;
    line-height: 1.4;
  }

  /* A link whose target area is its whole card. */
  .card-link {
    color: inherit;
    text-decoration: none;
  }

  .card-link::after {
    content: '';
    position: absolute;
    z-index: 1;
    inset: 0;
  }

  .card:has(.card-link:hover) {
    border-color: var(--input-border);
    box-shadow: var(--shadow-raised);
  }

  .empty-state {
    display: grid;
    justify-items: center;
    gap: 8px;
    padding: clamp(32px, 5vw, 56px) 20px;
    text-align: center;
  }

  .empty-state img {
    margin-bottom: 12px;
    border-radius: 24px;
  }

  .empty-state p {
    max-width: min(100%, 46ch);
    text-wrap: balance;
  }

  .empty-state > :is(.button, .cluster) {
    justify-content: center;
    margin-top: 12px;
  }
}
