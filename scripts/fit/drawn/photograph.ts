import sharp from 'sharp';
import { enclose } from '@/domain/labels/box';
import type { Size } from '@/domain/masks/rect';
import type { Dice } from './dice';
import type { Label } from './sheet';

export interface Drawing {
  bytes: Buffer;
  size: Size;
  labels: Label[];
}

/** As a phone's camera would see it: tilted, soft, unevenly lit and grainy. */
export const photograph = async (
  dice: Dice,
  drawing: Drawing,
): Promise<Drawing> => {
  const degrees = dice.around(3);
  const { data, info } = await sharp(drawing.bytes)
    .rotate(degrees, { background: 'white' })
    .blur(dice.between(0.5, 1.2))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const shadow = {
    x: dice.between(0, width),
    y: dice.between(0, height),
    depth: dice.between(0.1, 0.5),
  };
  const grain = dice.between(4, 12);
  const lit = new Uint8ClampedArray(data.length);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const distance =
      Math.hypot((pixel % width) - shadow.x, pixel / width - shadow.y) / width;
    const light = 0.8 * (1 - shadow.depth * Math.exp(-8 * distance ** 2));
    const noise = dice.around(grain);
    for (let at = pixel * channels; at < (pixel + 1) * channels; at++) {
      lit[at] = 18 + light * (data[at] as number) + noise;
    }
  }
  const [sin, cos] = [
    Math.sin((degrees * Math.PI) / 180),
    Math.cos((degrees * Math.PI) / 180),
  ];
  const turn = (fromX: number, fromY: number) => {
    const [dx, dy] = [
      fromX - drawing.size.width / 2,
      fromY - drawing.size.height / 2,
    ];
    const [x, y] = [
      width / 2 + dx * cos - dy * sin,
      height / 2 + dx * sin + dy * cos,
    ];
    return { left: x, right: x, top: y, bottom: y };
  };
  return {
    bytes: await sharp(lit, { raw: { width, height, channels } })
      .jpeg({ quality: dice.whole(60, 85) })
      .toBuffer(),
    size: { width, height },
    labels: drawing.labels.map((label) => {
      const columns = label.columns.map((column) =>
        enclose([
          turn(column.left, column.top),
          turn(column.right, column.bottom),
        ]),
      );
      return { ...enclose(columns), text: label.text, columns };
    }),
  };
};
