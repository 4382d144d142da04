/** The class `tone-<name>` sets a text color and its tint. */
export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral';
