interface BusinessDescription {
  name: string;
  homeWaters: string;
}

/** The headline of a website whose guide has not written one. */
export function buildDefaultHeadline({ name }: BusinessDescription): string {
  return `Go fishing with ${name}`;
}

/** The about text of a website whose guide has not written one. */
export function buildDefaultAbout({ name, homeWaters }: BusinessDescription): string {
  const sentences = [
    `${name} runs guided fishing trips.`,
    homeWaters && `Our home waters are ${homeWaters.replace(/\.$/, '')}.`,
    'Choose a trip, pick an open time and book directly with us.',
  ];
  return sentences.filter(Boolean).join(' ');
}
