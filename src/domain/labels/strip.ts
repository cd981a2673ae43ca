import {
  type Box,
  clip,
  heightOf,
  shift,
  transpose,
  wholePixels,
  widthOf,
} from './box';
import type { GreyImage } from './greyImage';

/** A copy of part of an image, transposed if the text there runs down. */
export interface Strip extends GreyImage {
  /** Where it came from, in the image as transposed. */
  source: Box;
  down: boolean;
}

export const cutStrip = (
  image: GreyImage,
  wanted: Box,
  down: boolean,
): Strip | null => {
  const turn = (box: Box) => (down ? transpose(box) : box);
  const source = turn(clip(turn(wholePixels(wanted)), image));
  const width = widthOf(source);
  const height = heightOf(source);
  if (!(width > 0 && height > 0)) return null;
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    if (down) {
      let from = source.left * image.width + source.top + y;
      for (let to = y * width; to < (y + 1) * width; to++) {
        pixels[to] = image.pixels[from] as number;
        from += image.width;
      }
    } else {
      const from = (source.top + y) * image.width + source.left;
      pixels.set(image.pixels.subarray(from, from + width), y * width);
    }
  }
  return { width, height, pixels, source, down };
};

export const placeInImage = (strip: Strip, box: Box): Box => {
  const moved = shift(box, strip.source.left, strip.source.top);
  return strip.down ? transpose(moved) : moved;
};
