.trip-layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.trip-cover {
  width: calc(100% + 2 * var(--gutter));
  max-width: none;
  margin-inline: calc(-1 * var(--gutter));
  aspect-ratio: 5 / 2;
  background: var(--neutral-tint);
  object-fit: cover;
  object-position: 50% 62%;
}

.trip-layout .trip-facts {
  font-size: clamp(0.875rem, 0.8rem + 0.3vw, 1rem);
}

.trip-about {
  gap: 24px;
  padding-top: 8px;
}

.slot-picker {
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
  box-shadow: var(--shadow-card);
}

.slot-picker :is(fieldset, .notice) {
  margin: 0 16px 16px;
}

.calendar {
  padding: 8px clamp(8px, 1.2vw, 16px) 16px;
}

.calendar-heading {
  display: flex;
  align-items: center;
  min-height: 48px;
}

.calendar-heading h2 {
  flex: 1;
  padding-left: 8px;
}

.calendar-step {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-control);
  color: inherit;
}

.calendar-step:hover {
  background: var(--surface-muted);
}

.calendar-weekdays,
.calendar-days {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  gap: 4px;
  color: var(--text-muted);
  text-align: center;
}

.calendar-weekdays {
  margin-bottom: 6px;
  font-size: 0.75rem;
  font-weight: 500;
}

.calendar-days {
  font-size: 0.9375rem;
  line-height: 44px;
}

.calendar-days a {
  border-radius: var(--radius-control);
  background: var(--info-tint);
  color: var(--info);
  font-weight: 600;
  text-decoration: none;
}

.calendar-days a:hover {
  box-shadow: inset 0 0 0 2px var(--primary);
}

.calendar-days a[aria-current] {
  background: var(--primary);
  color: var(--on-primary);
}

.price-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
  padding: 16px;
  border-top: 1px solid var(--border);
}

.price-bar .button {
  flex: 1 0 auto;
  padding-inline: 12px;
}

.booking-page {
  max-width: 1000px;
}

.booking-layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px 32px;
}

.booking-footnote {
  text-align: center;
}

.trip-summary-heading {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 16px;
}

.trip-summary-heading img {
  flex: none;
  width: 64px;
  aspect-ratio: 1;
  border-radius: var(--radius-control);
}

.trip-summary-time {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-top: 1px solid var(--border);
  font-size: 0.9375rem;
  font-weight: 500;
}

.trip-summary-time p {
  display: flex;
  align-items: center;
  gap: 8px;
}

.trip-summary-time .icon {
  color: var(--link);
}

.trip-summary-time a {
  flex: none;
  margin: -10px 0 -10px auto;
  font-size: 0.875rem;
}

.alternative-times {
  grid-template-columns: repeat(auto-fit, minmax(max(110px, 30%), 1fr));
}

.party-sizes {
  grid-template-columns: repeat(auto-fill, minmax(52px, 1fr));
}

.party-sizes .choice {
  min-height: 52px;
  font-size: 1rem;
}

.party-total {
  display: none;
  grid-column: 1 / -1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  order: 1;
  margin-top: 8px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}

.choice:has(:checked) + .party-total {
  display: flex;
}

.party-total .caption {
  display: block;
}

@media (min-width: 900px) {
  .trip-layout {
    grid-template: auto 1fr / minmax(0, 1fr) 410px;
    column-gap: 40px;
    padding-top: 36px;
  }

  .trip-cover {
    width: 100%;
    margin: 0 0 8px;
    aspect-ratio: 16 / 9;
    border-radius: 24px;
  }

  .trip-booking {
    position: sticky;
    top: 16px;
    grid-area: 1 / 2 / span 2;
    align-self: start;
  }

  .slot-picker {
    box-shadow: var(--shadow-raised);
  }

  /* The calendar is already in view, so its links must not scroll the page. */
  .calendar {
    scroll-margin-top: 200px;
  }

  .booking-layout {
    grid-template-columns: minmax(0, 1fr) 360px;
  }

  .trip-summary {
    position: sticky;
    top: 16px;
    order: 1;
  }

  .trip-summary-heading {
    display: grid;
  }

  .trip-summary-heading img {
    width: 100%;
    aspect-ratio: 19 / 10;
  }
}
