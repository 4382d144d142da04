const { LIGHT_COLORS } = require('./src/constants/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx', './dev/*.tsx', './dev/adapters/*.tsx'] },
  presets: [require('nativewind/preset')],
  // The app uses no `dark:` class, and NativeWind's default mode throws in a development preview.
  darkMode: 'class',
  theme: {
    // ThemeScope sets these variables from the current theme.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(LIGHT_COLORS).map((name) => [name, `var(--${name})`])),
    },
    extend: { borderRadius: { control: '12px', card: '16px', sheet: '24px' } },
  },
};
