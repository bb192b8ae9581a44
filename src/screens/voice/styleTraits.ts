import type {MeasuredStyle} from '../../lib/api/generatedApi';

/** The values at which a trait becomes medium and high. */
const THRESHOLDS = {
  wordsPerPost: [60, 160],
  wordsPerSentence: [11, 19],
  paragraphsPerPost: [2, 6],
  emojiPerPost: [0.3, 2.5],
  hashtagsPerPost: [0.3, 4],
  percentWithQuestion: [20, 55],
};

type StyleTrait = keyof typeof THRESHOLDS;

export const STYLE_TRAITS = Object.keys(THRESHOLDS) as StyleTrait[];

export const getTraitLevel = (
  style: MeasuredStyle,
  trait: StyleTrait,
): 'low' | 'medium' | 'high' => {
  const [mediumThreshold, highThreshold] = THRESHOLDS[trait];
  if (style[trait] >= highThreshold) {
    return 'high';
  }
  return style[trait] >= mediumThreshold ? 'medium' : 'low';
};
