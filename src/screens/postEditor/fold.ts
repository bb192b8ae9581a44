const MAX_VISIBLE_LINE_COUNT = 3;

/** Divides `text` where a feed shows "more": after three lines, or at a word before `foldLength`. */
export const splitAtFold = (
  text: string,
  foldLength: number,
): {visibleText: string; hiddenText: string} => {
  const firstLines = text.split('\n', MAX_VISIBLE_LINE_COUNT).join('\n');
  let foldIndex = firstLines.length;
  if (foldIndex > foldLength) {
    const lastSpaceIndex = text.slice(0, foldLength + 1).search(/\s\S*$/);
    foldIndex =
      lastSpaceIndex > 0
        ? lastSpaceIndex
        : [...text].slice(0, foldLength).join('').length;
  }
  return {
    visibleText: text.slice(0, foldIndex).trim(),
    hiddenText: text.slice(foldIndex).trim(),
  };
};
