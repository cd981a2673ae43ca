import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { findLabels } from '@/domain/labels/findLabels';
import { finish } from '@/domain/labels/steps';
import { strokeToMask } from '@/domain/labels/strokeToMask';
import type { Rect } from '@/domain/masks/rect';
import { imagesIn, strokeOf, swipesIn } from './corpus';
import { readGrey } from './readGrey';

/** Writes a mask for each of a folder's swipes, and each image's suggestions. */
export const fitFolder = async (dir: string, out: string): Promise<void> => {
  const swipes = swipesIn(dir);
  const files = imagesIn(dir);
  const lost = swipes.find((swipe) => !files.includes(swipe.file));
  if (lost)
    throw new Error(
      `swipes.json names ${lost.file}, which is not an image in ${dir}.`,
    );
  const masks: (Rect | null)[] = [];
  const suggestions: Record<string, Rect[]> = {};
  for (const file of files) {
    const { size, grey } = await readGrey(join(dir, file)).catch((error) => {
      throw new Error(`${file}: ${error.message}`);
    });
    suggestions[file] = finish(findLabels(grey));
    for (const [index, swipe] of swipes.entries()) {
      if (swipe.file === file)
        masks[index] = strokeToMask(grey, size, strokeOf(swipe, size));
    }
  }
  mkdirSync(out, { recursive: true });
  writeFileSync(join(out, 'swipes.json'), JSON.stringify(masks));
  writeFileSync(join(out, 'suggestions.json'), JSON.stringify(suggestions));
};
