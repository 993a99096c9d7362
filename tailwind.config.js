const palette = require('./components/ui/palette.json');

const toClassName = (tokenName) => tokenName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const toChannels = (hex) => [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(' ');
const toVariables = (colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--color-${toClassName(name)}`, toChannels(hex)]));

module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    fontSize: {
      display: ['30px', '38px'],
      title: ['22px', '28px'],
      body: ['16px', '22px'],
      detail: ['14px', '20px'],
      label: ['13px', '18px'],
      caption: ['12px', '16px'],
    },
    fontFamily: {
      inter: ['Inter_400Regular'],
      'inter-semibold': ['Inter_600SemiBold'],
      'inter-bold': ['Inter_700Bold'],
    },
    extend: {
      colors: Object.fromEntries(
        Object.keys(palette.light)
          .map(toClassName)
          .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      ),
      borderRadius: { field: '14px', button: '16px', card: '18px', bar: '24px' },
    },
  },
  plugins: [({ addBase }) => addBase({ ':root': toVariables(palette.light), '.dark:root': toVariables(palette.dark) })],
};
