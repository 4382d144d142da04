.hero {
  --link: var(--on-primary);
  position: relative;
  display: flex;
  align-items: flex-end;
  min-height: clamp(480px, 41vw, 620px);
  padding-block: 150px clamp(32px, 6vw, 84px);
  background: var(--navy);
  color: var(--on-primary);
  isolation: isolate;
}

.hero-cover,
.hero::after {
  position: absolute;
  z-index: -1;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* Dark enough behind the text for it to stay legible on a white photo. */
.hero::after {
  content: '';
  background:
    linear-gradient(rgb(15 27 69 / 75%), rgb(15 27 69 / 55%) 90px, transparent 190px),
    linear-gradient(transparent 15%, rgb(15 27 69 / 62%) 50%, rgb(15 27 69 / 88%));
}

.hero-content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
  max-width: 600px;
}

.hero-content h1 {
  font-size: clamp(2rem, 1.3rem + 2.6vw, 3.375rem);
  line-height: 1.14;
  text-wrap: balance;
}

.hero-content > a {
  justify-self: start;
  color: inherit;
  text-decoration: none;
}

.hero-content .rating-line {
  min-height: 44px;
  margin-block: -6px;
}

.home-waters {
  display: flex;
  align-items: baseline;
  gap: 6px;
  font-size: 0.9375rem;
}

.home-waters .icon {
  translate: 0 0.2em;
}

.card .home-waters {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.listing {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
}

.listing .card-body {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.listing-footer {
  margin-top: auto;
  padding-top: 8px;
}

.about-layout {
  display: grid;
  align-items: start;
  gap: 24px 56px;
}

.about-text {
  font-size: clamp(1rem, 0.95rem + 0.2vw, 1.125rem);
  line-height: 1.7;
}

.search-form {
  --link: var(--primary);
  display: flex;
  gap: 6px;
  margin-top: 8px;
  padding: 6px;
  border-radius: 18px;
  background: var(--surface);
}

.search-form .input {
  border-color: transparent;
}

.search-form .button {
  flex: none;
  padding-inline: clamp(14px, 3vw, 28px);
}

.more-link {
  display: flex;
  width: fit-content;
  margin: 24px auto 0;
}

@media (min-width: 900px) {
  .hero::after {
    background:
      linear-gradient(rgb(15 27 69 / 75%), rgb(15 27 69 / 55%) 60px, transparent 170px),
      linear-gradient(90deg, rgb(15 27 69 / 90%), rgb(15 27 69 / 52%) 45%, transparent 72%);
  }

  .about-layout {
    grid-template-columns: minmax(0, 1fr) 374px;
  }
}
