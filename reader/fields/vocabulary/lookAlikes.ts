/** Characters that worn or dotted print turns into one another. */
export const LOOK_ALIKES = [
  'O0QD',
  'OCG',
  'I1LT',
  'IJ',
  'MNH',
  'MWH',
  'MK',
  'HK',
  'S5',
  'B8',
  'BR',
  'Z2',
  'G6',
  'UVY',
  'VW',
  'PF',
  'EF',
  'FT',
  'EL',
  'AR',
];

/** Letters that stand for a digit when they turn up inside a figure. */
export const DIGIT_FOR: Record<string, string> = { O: '0', Q: '0', D: '0', C: '0', U: '0', I: '1', L: '1', Z: '2', S: '5', G: '6', B: '8' };

/** Digits that stand for a letter where only a letter can be. */
export const LETTER_FOR: Record<string, string> = { 0: 'O', 1: 'I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' };
