import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { fitFolder } from './fit/fitFolder';
import { runCommand } from './fit/runCommand';

const OUT = 'artifacts/fit';
const LEAST_PERCENT = { fit: 97, recall: 85, precision: 85 };

runCommand(async ([corpus]) => {
  if (!corpus)
    throw new Error(
      'Usage: npm run check:fit -- CORPUS (it holds score.mjs and images/)',
    );
  const images = join(corpus, 'images');
  await fitFolder(images, OUT);
  const scores = ['swipes', 'suggestions']
    .map((mode) =>
      execFileSync(process.execPath, [
        join(corpus, 'score.mjs'),
        images,
        mode,
        join(OUT, `${mode}.json`),
      ]),
    )
    .join('\n');
  console.log(scores);
  for (const [measure, least] of Object.entries(LEAST_PERCENT)) {
    const percent = Number(
      scores.match(new RegExp(`^overall .*?${measure} +([\\d.]+)%`, 'm'))?.[1],
    );
    if (!(percent >= least))
      throw new Error(`Overall ${measure} is ${percent}%, below ${least}%.`);
  }
});
