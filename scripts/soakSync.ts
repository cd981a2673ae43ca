import { simulate } from '@/testing/sync/simulate';

const main = async (): Promise<void> => {
  const [first = 1, last = 1000] = process.argv.slice(2).map(Number);
  let failures = 0;
  for (let seed = first; seed <= last; seed += 1) {
    await simulate(seed).catch((error) => {
      failures += 1;
      console.error(`Seed ${seed}: ${error}`);
    });
  }
  console.log(`${failures} of ${last - first + 1} runs failed`);
  process.exitCode = failures > 0 ? 1 : 0;
};

void main();
