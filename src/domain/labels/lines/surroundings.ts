import type { GreyImage } from '../greyImage';
import type { TextLine } from './textLine';

const SAMPLES = 48;

/** The share of the pixels just above and below a line that look like its ink. */
export const inkAround = (image: GreyImage, line: TextLine): number => {
  const { band, polarity } = line;
  const limit = (line.ink + line.paper) / 2;
  const middle = (band.top + band.bottom) / 2;
  const distance = line.size / 2 + 2;
  const stride = Math.max(1, Math.floor((line.right - line.left) / SAMPLES));
  let inked = 0;
  let seen = 0;
  for (let x = line.left; x < line.right; x += stride) {
    for (const side of [-distance, distance]) {
      const y = Math.floor(middle + band.slope * x + side);
      const value = image.pixels[y * image.width + x];
      if (value === undefined) continue;
      seen++;
      if ((value ^ polarity) < limit) inked++;
    }
  }
  return seen ? inked / seen : 0;
};
