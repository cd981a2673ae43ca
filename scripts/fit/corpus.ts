import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import type { Stroke } from '@/domain/labels/stroke';
import type { Size } from '@/domain/masks/rect';

const point = z.object({ x: z.number(), y: z.number() });

/** Fitting may know only these fields, so the rest is dropped on reading. */
const recordedSwipe = z.object({
  file: z.string(),
  from: point,
  to: point,
  ptPerPx: z.number().positive(),
});

export type RecordedSwipe = z.infer<typeof recordedSwipe>;

export const imagesIn = (dir: string): string[] =>
  readdirSync(dir).filter((name) => /\.(png|jpe?g|webp)$/i.test(name));

export const swipesIn = (dir: string): RecordedSwipe[] => {
  const path = join(dir, 'swipes.json');
  const read = z
    .array(recordedSwipe)
    .safeParse(JSON.parse(readFileSync(path, 'utf8')));
  if (!read.success) throw new Error(`${path}: ${z.prettifyError(read.error)}`);
  return read.data;
};

export const strokeOf = (
  { from, to, ptPerPx }: RecordedSwipe,
  size: Size,
): Stroke => ({
  from,
  to,
  ptPerImageWidth: ptPerPx * size.width,
});
