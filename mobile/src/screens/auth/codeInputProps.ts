export const CODE_INPUT_PROPS = {
  label: 'Six-digit code',
  icon: 'key-outline',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const;
