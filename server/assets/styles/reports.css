.report-card {
  display: flex;
  flex-direction: column;
}

.report-excerpt {
  display: -webkit-box;
  overflow: hidden;
  margin-bottom: 4px;
  color: var(--text-muted);
  font-size: 0.9375rem;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.report-byline {
  display: grid;
  margin-top: auto;
  padding: 12px clamp(16px, 2vw, 20px);
  border-top: 1px solid var(--border);
  font-size: 0.875rem;
}

.report {
  gap: clamp(20px, 3vw, 28px);
}

.report-cover {
  width: 100%;
  max-height: 720px;
  border-radius: var(--radius-card);
  background: var(--neutral-tint);
  object-fit: cover;
}

.report-facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 14px;
  font-size: 0.9375rem;
}

.report-body {
  font-size: clamp(1.0625rem, 1rem + 0.2vw, 1.125rem);
  line-height: 1.75;
}

.report-body > * + * {
  margin-top: 1em;
}

.report-body h2 {
  font-size: 1.25em;
  font-weight: 600;
}

.report-body > * + h2 {
  margin-top: 1.4em;
}

.report-body h2 + *,
.report-body li + li {
  margin-top: 0.4em;
}

.report-body :is(ul, ol) {
  padding-left: 1.5em;
}

.report-body ::marker {
  color: var(--link);
}

.report .photo-grid {
  grid-template-columns: 1fr 1fr;
}

.report .photo-grid > :first-child:is(:nth-last-child(1), :nth-last-child(3)) {
  grid-column: span 2;
}

.report-booking {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  padding: clamp(20px, 3vw, 28px);
  border-radius: var(--radius-card);
  background: var(--info-tint);
}

.report-booking > div {
  flex: 100 1 280px;
}

.report-booking .button {
  flex: 1 0 auto;
}
