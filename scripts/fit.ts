import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { findLabels } from '@/domain/labels/findLabels';
import { finish } from '@/domain/labels/steps';
import { strokeToMask } from '@/domain/labels/strokeToMask';
import type { Rect } from '@/domain/masks/rect';
import { readGrey } from './fit/readGrey';

const main = async ([dir, out]: string[]) => {
  if (!dir || !out) throw new Error('Usage: npm run -s fit -- DIR OUT');
  const swipes = JSON.parse(readFileSync(join(dir, 'swipes.json'), 'utf8'));
  const masks: (Rect | null)[] = swipes.map(() => null);
  const suggestions: Record<string, Rect[]> = {};
  for (const file of readdirSync(dir).filter((name) =>
    /\.(png|jpe?g|webp)$/i.test(name),
  )) {
    const { size, grey } = await readGrey(join(dir, file));
    suggestions[file] = finish(findLabels(grey));
    for (const [index, { from, to, ptPerPx, ...swipe }] of swipes.entries()) {
      if (swipe.file !== file) continue;
      masks[index] = strokeToMask(grey, size, {
        from,
        to,
        ptPerImageWidth: ptPerPx * size.width,
      });
    }
  }
  mkdirSync(out, { recursive: true });
  writeFileSync(join(out, 'swipes.json'), JSON.stringify(masks));
  writeFileSync(join(out, 'suggestions.json'), JSON.stringify(suggestions));
};

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
