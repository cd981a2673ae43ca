import sharp from 'sharp';
import type { Rect } from '@/domain/masks/rect';

const WIDTH = 900;
const HEIGHT = 1000;
const FONT_SIZE = 34;

// Name, the label's left edge and baseline, and the part it points at.
const PARTS: [string, number, number, number, number][] = [
  ['Sun', 60, 70, 150, 150],
  ['Cloud', 400, 70, 450, 170],
  ['Snow cap', 690, 70, 720, 350],
  ['Vapour', 40, 370, 200, 440],
  ['Rainfall', 300, 470, 470, 370],
  ['Ocean', 40, 870, 130, 720],
  ['River', 240, 950, 420, 655],
  ['Forest', 400, 870, 560, 620],
  ['Aquifer', 560, 950, 640, 755],
  ['Bedrock', 720, 870, 790, 790],
];

const ART = `
<circle cx="160" cy="200" r="62" fill="#f6cd6b" stroke="#d9a032" stroke-width="4"/>
<path d="M370 280a48 48 0 0 1 14-92a70 70 0 0 1 132-6a50 50 0 0 1 30 98z" fill="#dfe9f2" stroke="#7d9bb5" stroke-width="4"/>
<path d="M410 305l-14 40m62-40l-14 40m62-40l-14 40m-62 18l-12 34m62-34l-12 34" stroke="#5b93c7" stroke-width="5" stroke-linecap="round"/>
<path d="M30 650h290v160H30z" fill="#a9d0ec"/>
<path d="M250 810l60-160l220-70l190-270l150 230v270z" fill="#bcd9a8" stroke="#6d9a5b" stroke-width="4"/>
<path d="M720 310l-60 86l40-10l22 26l24-28l34 16z" fill="#fff" stroke="#7d9bb5" stroke-width="3"/>
<path d="M284 720h586v90H250z" fill="#d8c3a0"/>
<ellipse cx="600" cy="755" rx="130" ry="17" fill="#8dbde3"/>
<path d="M670 470q-60 110-170 150t-190 40" fill="none" stroke="#5b93c7" stroke-width="12" stroke-linecap="round"/>
<path d="M560 610l-26 60h52zm60 0l-26 60h52zm60-14l-26 60h52z" fill="#4f8a58"/>
<path d="M160 620q-24-45 0-90t0-90m50 180q-24-45 0-90t0-90" fill="none" stroke="#8dbde3" stroke-width="5" stroke-linecap="round"/>`;

const labelWidth = (name: string): number => name.length * FONT_SIZE * 0.58;

/** Where each label of the sample diagram is, with a little room around it. */
export const SAMPLE_LABELS: (Rect & { name: string })[] = PARTS.map(
  ([name, left, baseline]) => ({
    name,
    x: (left - 10) / WIDTH,
    y: (baseline - FONT_SIZE) / HEIGHT,
    w: (labelWidth(name) + 20) / WIDTH,
    h: (FONT_SIZE * 1.4) / HEIGHT,
  }),
);

const labelMarkup = PARTS.map(([name, left, baseline, x, y]) => {
  const centre = left + labelWidth(name) / 2;
  const start = y > baseline ? baseline + 18 : baseline - FONT_SIZE - 6;
  return `<path d="M${centre} ${start}L${x} ${y}" stroke="#44515a" stroke-width="2"/>
    <text x="${centre}" y="${baseline}">${name}</text>`;
}).join('');

export const SAMPLE_SIZE = { width: WIDTH, height: HEIGHT };

/** A water cycle with ten labels, as a PNG `scale` times `SAMPLE_SIZE`. */
export const sampleDiagram = (scale = 1): Promise<Buffer> =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}"
      width="${Math.round(WIDTH * scale)}" height="${Math.round(HEIGHT * scale)}"
      font-family="Liberation Sans, Arial, sans-serif" font-size="${FONT_SIZE}" text-anchor="middle" fill="#1d2a33">
      <rect width="${WIDTH}" height="${HEIGHT}" fill="#fff"/>${ART}${labelMarkup}</svg>`),
  )
    .png()
    .toBuffer();
