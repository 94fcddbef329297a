const { light } = require('./lib/theme/palettes.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,lib}/**/*.{ts,tsx}', './dev/*.tsx', './dev/adapters/*.tsx'] },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      // ThemeScope sets these variables from the active palette.
      colors: Object.fromEntries(Object.keys(light).map((name) => [name, `var(--${name})`])),
      borderRadius: { control: '12px', card: '16px', dialog: '20px' },
    },
  },
};
