import sharp from 'sharp';
import { colors } from '@/tokens/colors';

const { page, paper, gold, goldDeep, outline, white } = colors;

const CARD = 'x="232" y="212" width="560" height="580" rx="76"';
const LINES = 'M340 350H600M340 660H540';
const SWIPE = 'M178 548C380 470 610 528 846 462';

const stroke = (path: string, color: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;

// A card with two lines of text, and a swipe over the one between them.
const mark = `
  <rect ${CARD} fill="${goldDeep}" transform="translate(0 26)"/>
  <rect ${CARD} fill="${paper}"/>
  ${stroke(LINES, outline, 40)}
  ${stroke(SWIPE, page, 164)}
  ${stroke(SWIPE, gold, 120)}`;

// Android tints themed icons and notification icons by their alpha alone.
const silhouette = `
  <mask id="cut">
    <rect ${CARD} fill="white"/>
    ${stroke(LINES, 'black', 44)}
    ${stroke(SWIPE, 'black', 176)}
    ${stroke(SWIPE, 'white', 112)}
  </mask>
  <rect width="1024" height="1024" fill="${white}" mask="url(#cut)"/>`;

const ground = (radius: number): string =>
  `<rect width="1024" height="1024" rx="${radius}" fill="${page}"/>`;

const scaled = (drawing: string, scale: number): string =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${drawing}</g>`;

// Launchers may crop an adaptive icon to the middle 61% of its width.
const ADAPTIVE_SCALE = 0.68;

const PICTURES: [name: string, size: number, drawing: string][] = [
  ['icon', 1024, ground(0) + mark],
  ['adaptive-icon', 1024, scaled(mark, ADAPTIVE_SCALE)],
  ['monochrome-icon', 1024, scaled(silhouette, ADAPTIVE_SCALE)],
  ['notification-icon', 96, scaled(silhouette, 1.15)],
  ['splash-icon', 1024, mark],
  ['favicon', 48, ground(200) + scaled(mark, 1.1)],
];

for (const [name, size, drawing] of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${drawing}</svg>`;
  void sharp(Buffer.from(svg))
    .resize(size)
    .png({ compressionLevel: 9 })
    .toFile(`assets/${name}.png`);
}
