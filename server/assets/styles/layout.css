@layer base {
  .container {
    width: min(100% - 2 * var(--gutter), 1160px);
    margin-inline: auto;
  }

  .container.narrow {
    max-width: 720px;
  }

  .section {
    padding-top: clamp(28px, 4vw, 56px);
  }

  .section-heading {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    column-gap: 16px;
    margin-bottom: 16px;
  }

  .stack {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
    gap: 16px;
  }

  .stack.tight {
    gap: 6px;
  }

  .cluster {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
  }

  .cluster.spread {
    justify-content: space-between;
  }

  .card-grid {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(100%, 300px), 1fr));
    gap: 20px;
  }

  .visually-hidden {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
  }
}

.skip-link {
  position: absolute;
  z-index: 3;
  top: -80px;
  left: 8px;
}

.skip-link:focus {
  top: 8px;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  color: inherit;
  font-size: clamp(1rem, 0.9rem + 0.5vw, 1.25rem);
  font-weight: 600;
  line-height: 1.3;
  text-decoration: none;
}

.brand span {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.site-header {
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

.site-header-overlay {
  --link: var(--on-primary);
  position: absolute;
  z-index: 2;
  inset: 0 0 auto;
  border: 0;
  background: none;
  color: var(--on-primary);
}

.site-header-overlay .button {
  background: var(--on-primary);
  color: var(--navy);
}

.site-header-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 16px;
  padding-block: clamp(8px, 1.2vw, 16px);
}

.site-header .brand {
  flex: 1;
}

.site-nav {
  display: flex;
}

.site-nav a {
  padding: 10px 14px;
  color: inherit;
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
}

.site-nav a:hover,
.site-nav a[aria-current] {
  color: var(--link);
  text-decoration: underline 2px;
  text-underline-offset: 8px;
}

@media (max-width: 719px) {
  .site-nav {
    flex: 1 0 100%;
    order: 1;
    margin: 0 -10px -8px;
  }

  .site-nav a {
    padding-inline: 10px;
  }

  /* Booking pages have no button after the links, and show only the way back. */
  .site-nav:last-child,
  .site-nav:has(a:only-child) {
    display: none;
  }
}

.site-footer {
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.site-footer-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding-block: 28px;
}

.site-footer-credit {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-block: 8px;
  border-top: 1px solid var(--border);
}

.site-footer-credit .brand {
  gap: 6px;
  font-size: 0.875rem;
}

.site-footer-credit img {
  width: 22px;
}
