import { resolve } from 'node:path';
import { summarise } from './apkg/summarise';

const main = async ([file]: string[]): Promise<void> => {
  if (!file) throw new Error('Usage: npm run -s apkg -- FILE');
  // npm runs scripts in the project's folder, wherever it was called from.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  console.log(JSON.stringify(await summarise(path)));
};

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
