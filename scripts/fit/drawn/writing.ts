import type { Dice } from './dice';

const words = (text: string) => text.split(' ');

const LATIN = {
  fonts: [
    'Open Sans',
    'Roboto',
    'Carlito',
    'Liberation Sans',
    'Liberation Serif',
    'Liberation Sans Narrow',
    'DejaVu Sans',
    'DejaVu Sans Mono',
    'Latin Modern Roman',
    'URW Gothic',
    'P052',
    'Comic Neue',
    'Z003',
  ],
  words: words(
    'valve Aorta left upper Magma chamber of the in a Piston spark plug ring Cortex nerve optic layer crust Stoma guard xylem ' +
      'Anode (+) flow, rate. CO2 ATP 42 1905 3.5 mm pH IV Delta estuary Hypothalamus jejunum pulley quartz Wing axis is to ' +
      'Photosynthesis resistor input signal gray Type B (inner) non-return vacuum source current million',
  ),
  space: ' ',
};

const SCRIPTS = [
  LATIN,
  LATIN,
  LATIN,
  LATIN,
  LATIN,
  {
    fonts: ['Noto Naskh Arabic', 'Noto Sans Arabic', 'DejaVu Sans'],
    words: words(
      'قلب دریچه سرخرگ مغز استخوان ریشه برگ ساقه هسته غشای یاخته چشم عصب کبد معده پوسته زمین لایه بیرونی جریان',
    ),
    space: ' ',
  },
  {
    fonts: ['Noto Sans Tamil', 'Noto Serif Tamil'],
    words: words(
      'இதயம் மூளை எலும்பு வேர் இலை தண்டு கண் நரம்பு கல்லீரல் இரைப்பை நுரையீரல் செல் சுவர் பூ விதை தசை',
    ),
    space: ' ',
  },
  {
    fonts: ['Noto Sans CJK SC', 'Noto Serif CJK SC'],
    words: words(
      '心脏 主动脉 细胞核 叶绿体 地壳 岩浆 神经 小肠 三角洲 电阻 输入 信号 二氧化碳 左心室 水 光合作用 一级 气孔',
    ),
    space: '',
  },
];

export interface Writing {
  font: string;
  phrase: (fewestWords: number, mostWords: number) => string;
}

/** A script and a font for it. A font that is not installed falls back. */
export const pickWriting = (dice: Dice): Writing => {
  const script = dice.pick(SCRIPTS);
  return {
    font: dice.pick(script.fonts),
    phrase: (fewest, most) =>
      Array.from({ length: dice.whole(fewest, most) }, () =>
        dice.pick(script.words),
      ).join(script.space),
  };
};
