const path = require('node:path');
const plugin = require('tailwindcss/plugin');
const colors = require('./src/constants/colors.json');

const mapColors = (toEntry) => Object.fromEntries(Object.keys(colors).map(toEntry));
const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));
const variables = (scheme) =>
  mapColors((name) => [`--color-${name}`, channels(colors[name][scheme]).join(' ')]);

module.exports = {
  content: [path.join(__dirname, 'App.jsx'), path.join(__dirname, 'src/**/*.{js,jsx}')],
  presets: [require('nativewind/preset')],
  // On a phone each weight is a font of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapColors((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
    },
    extend: {
      fontFamily: {
        sans: 'Manrope_500Medium',
        bold: 'Manrope_700Bold',
        extrabold: 'Manrope_800ExtraBold',
        mono: 'JetBrainsMono_400Regular',
      },
      borderRadius: { card: '20px', sheet: '28px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': variables('dark') },
      }),
    ),
  ],
};
