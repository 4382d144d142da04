.photo-grid {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: clamp(8px, 1.2vw, 16px);
  padding: 0;
  list-style: none;
}

@media (min-width: 720px) {
  .photo-grid {
    grid-template-columns: repeat(4, 1fr);
  }
}

/* A tile is enlarged only where four more follow it, so the grid has no holes. */
.photo-grid > :nth-child(9n + 1):nth-last-child(n + 5) {
  grid-area: span 2 / span 2;
}

.photo-tile {
  position: relative;
  display: block;
  width: 100%;
  min-height: 100%;
  aspect-ratio: 4 / 3;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-card);
  background: var(--neutral-tint);
  cursor: zoom-in;
}

.photo-tile img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.photo-tile:hover img {
  filter: brightness(1.08);
}

.photo-popover {
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  background: rgb(2 6 15);
}

.photo-popover img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

/* The close button covers the popover, so a tap anywhere closes it. */
.photo-popover button {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: start;
  justify-content: end;
  width: 100%;
  padding: 16px;
  border: 0;
  outline-offset: -3px;
  background: none;
  color: var(--on-primary);
  font-size: 1.75rem;
  cursor: zoom-out;
}
