const INK = '#0A2A3B';

export const colors = {
  page: '#061D2A',
  panel: INK,
  quiet: '#102F40',
  raised: '#103647',
  highlight: '#193E4C',
  text: '#F5F1E8',
  textSoft: '#A7B8C2',
  textHint: '#8CA4B2',
  gold: '#D8B878',
  goldFill: '#293A3C',
  goldDeep: '#B8924F',
  onGold: '#061D2A',
  divider: '#294655',
  outline: '#658594',
  success: '#96CFB4',
  successFill: '#173E3C',
  warning: '#E4C38C',
  warningFill: '#3A342A',
  danger: '#ECA99E',
  dangerFill: '#402F34',
  scrim: 'rgba(2, 12, 19, 0.72)',
  frost: 'rgba(10, 42, 59, 0.72)',
  clear: 'transparent',
  /** The study card, and what is drawn on it. */
  paper: '#F5F1E8',
  ink: INK,
  inkFaint: 'rgba(10, 42, 59, 0.13)',
  inkLine: 'rgba(10, 42, 59, 0.35)',
  maskPale: '#D6D7D2',
  maskSelected: 'rgba(216, 184, 120, 0.4)',
  maskSuggested: 'rgba(216, 184, 120, 0.2)',
  white: '#FFFFFF',
} as const;

export type ColorName = keyof typeof colors;
