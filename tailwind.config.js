const palette = require('./src/styles/palette.json');

const convertToKebabCase = name =>
  name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

const convertToRgbChannels = hexColor =>
  hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16))
    .join(' ');

const buildVariables = themeColors =>
  Object.fromEntries(
    Object.entries(themeColors).map(([name, hexColor]) => [
      `--color-${convertToKebabCase(name)}`,
      convertToRgbChannels(hexColor),
    ]),
  );

const colors = Object.fromEntries(
  Object.keys(palette.light)
    .map(convertToKebabCase)
    .map(name => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

module.exports = {
  content: ['./src/**/*.{ts,tsx}', '!./src/lib/api/generatedApi.ts'],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    extend: {
      colors,
      borderRadius: {card: '16px', control: '12px'},
      // Android selects a bundled font by file name, so each weight is a family.
      fontFamily: {
        'sans-regular': ['PlusJakartaSans-Regular'],
        'sans-medium': ['PlusJakartaSans-Medium'],
        'sans-semibold': ['PlusJakartaSans-SemiBold'],
        'sans-bold': ['PlusJakartaSans-Bold'],
      },
      fontSize: {
        display: ['28px', '34px'],
        title: ['20px', '26px'],
        heading: ['16px', '22px'],
        body: ['15px', '21px'],
        label: ['13px', '18px'],
        caption: ['12px', '16px'],
        tab: ['11px', '14px'],
      },
    },
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': buildVariables(palette.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': buildVariables(palette.dark),
        },
      }),
  ],
};
