/** The class `tone-<name>` sets a text colour and its tint. */
export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'accent' | 'neutral';
