.stars {
  flex: none;
  width: 100px;
  height: 20px;
  background: var(--input-border);
  fill: var(--star);
  mask: url(art/star.svg) 0 0 / 20% 100%;
}

.rating-line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 8px;
  font-size: 0.9375rem;
}

.review {
  display: grid;
  align-content: start;
  gap: 10px;
  font-size: 0.9375rem;
}

.review-author {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1rem;
  line-height: 1.4;
}

.review-author .icon-well {
  border-radius: 50%;
  font-size: 0.875rem;
  font-weight: 600;
}

.review-reply {
  padding: 12px 14px;
  border-radius: var(--radius-control);
  background: var(--surface-muted);
}

.reviews-layout {
  display: grid;
  align-items: start;
  gap: 16px 24px;
}

.rating-summary {
  display: flex;
  align-items: center;
  gap: 20px;
}

.rating-average {
  display: grid;
  flex: none;
  justify-items: center;
  gap: 2px;
}

.rating-average .figure {
  font-size: 2.75rem;
}

.rating-bars {
  display: grid;
  flex: 1;
  grid-template-columns: auto 1fr auto;
  column-gap: 10px;
  text-align: right;
}

.rating-bars p {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
}

.rating-bars svg {
  width: 100%;
  height: 8px;
  border-radius: 4px;
  background: var(--neutral-tint);
  fill: var(--star);
}

@media (min-width: 900px) {
  .reviews-layout {
    grid-template-columns: 380px 1fr;
  }

  .rating-summary {
    position: sticky;
    top: 24px;
  }
}

.star-input {
  display: flex;
}

.star-input label {
  position: relative;
  width: 48px;
  height: 48px;
}

.star-input label::before {
  content: '';
  position: absolute;
  inset: 4px;
  background: var(--input-border);
  mask: url(art/star.svg) center / contain no-repeat;
}

.star-input label:has(:checked, ~ label :checked)::before {
  background: var(--star);
}

.star-input input {
  position: relative;
  width: 100%;
  height: 100%;
  border-radius: var(--radius-control);
  appearance: none;
  cursor: pointer;
}
