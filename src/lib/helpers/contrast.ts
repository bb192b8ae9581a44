// The relative luminance at which black and white text have the same WCAG contrast.
const LUMINANCE_THRESHOLD = 0.179;

const computeLuminance = (hexColor: string): number => {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** Returns black or white, whichever has more contrast on the `#RRGGBB` `backgroundColor`. */
export const getReadableTextColor = (backgroundColor: string): string =>
  computeLuminance(backgroundColor) > LUMINANCE_THRESHOLD
    ? '#000000'
    : '#FFFFFF';
