.hero {
  --link: var(--on-primary);
  --picture-height: clamp(300px, 88vw, 480px);
  position: relative;
  display: flex;
  align-items: flex-end;
  padding-block: calc(var(--picture-height) - 56px) clamp(32px, 6vw, 84px);
  background: var(--navy);
  color: var(--on-primary);
  isolation: isolate;
}

.hero-cover,
.hero::after {
  position: absolute;
  z-index: -1;
  top: 0;
  width: 100%;
  height: var(--picture-height);
  object-fit: cover;
}

/* Dark enough behind the text for it to stay legible on a white photo. */
.hero::after {
  content: '';
  background:
    linear-gradient(rgb(15 27 69 / 75%), rgb(15 27 69 / 58%) 80px, transparent 150px),
    linear-gradient(transparent 66%, rgb(15 27 69 / 75%) 84%, var(--navy) 99%);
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

.hero-content > p {
  max-width: 420px;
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

.listing .card-body > .pill {
  margin-top: auto;
}

.pill + .listing-footer {
  margin-top: 0;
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
  --link: var(--info);
  display: flex;
  gap: 6px;
  max-width: 420px;
  margin-top: 8px;
  padding: 6px;
  border: 1px solid var(--input-border);
  border-radius: 18px;
  background: var(--surface);
}

.search-form .input {
  padding-right: 0;
  border-color: transparent;
}

.search-form .button {
  flex: none;
  padding-inline: clamp(14px, 3vw, 28px);
}

/* One, two or four cards would leave most of a three-column row empty. */
@media (min-width: 720px) {
  .card-grid:has(> .listing:is(:nth-child(2), :nth-child(4)):last-child) {
    grid-template-columns: repeat(2, 1fr);
  }

  .listing:only-child {
    grid-column: 1 / -1;
    grid-template: auto / 1fr 1fr;
  }

  .listing:only-child .card-cover {
    height: 100%;
  }

  .listing:only-child .card-body {
    gap: 10px;
    padding: clamp(20px, 3vw, 40px);
  }

  .listing:only-child h3 {
    font-size: 1.5rem;
  }
}

@media (min-width: 1240px) {
  .card-grid:has(> .listing:nth-child(4):last-child) {
    grid-template-columns: repeat(4, 1fr);
  }
}

@media (min-width: 900px) {
  .hero {
    --picture-height: 100%;
    min-height: clamp(480px, 39vw, 620px);
    padding-top: 140px;
  }

  .hero::after {
    background:
      linear-gradient(rgb(15 27 69 / 75%), rgb(15 27 69 / 55%) 60px, transparent 170px),
      linear-gradient(90deg, rgb(15 27 69 / 90%), rgb(15 27 69 / 52%) 45%, transparent 72%);
  }

  /* The directory's picture has its subject in the middle, where the text would cover it. */
  .hero:has(.search-form) .hero-cover {
    right: 0;
    width: 62%;
    mask: linear-gradient(90deg, transparent, black 30%);
  }

  .about-layout {
    grid-template-columns: minmax(0, 1fr) 374px;
  }
}
