// Puts pdf.js into public/pdfjs for the web build. Its 190 fonts, CJK tables and
// decoders become one file, which the app can fetch ahead to work offline.
const fs = require('node:fs');
const { dirname, join } = require('node:path');

const from = dirname(require.resolve('pdfjs-dist/package.json'));
const to = join(__dirname, '../public/pdfjs');
fs.rmSync(to, { recursive: true, force: true });
fs.mkdirSync(to, { recursive: true });

const copies = {
  'pdf.js': 'legacy/build/pdf.min.mjs',
  'worker.js': 'legacy/build/pdf.worker.min.mjs',
  LICENSE: 'LICENSE',
};
for (const [name, path] of Object.entries(copies)) {
  fs.copyFileSync(join(from, path), join(to, name));
}

const places = {};
const pieces = [];
let end = 0;
for (const folder of ['cmaps', 'standard_fonts', 'wasm']) {
  for (const name of fs.readdirSync(join(from, folder))) {
    const path = join(from, folder, name);
    if (name.startsWith('LICENSE')) {
      fs.copyFileSync(path, join(to, `${name}.${folder}`));
    } else if (!name.endsWith('.js')) {
      const bytes = fs.readFileSync(path);
      places[name] = [end, end + bytes.length];
      end += bytes.length;
      pieces.push(bytes);
    }
  }
}
fs.writeFileSync(join(to, 'data.bin'), Buffer.concat(pieces));
fs.writeFileSync(join(to, 'data.json'), JSON.stringify(places));
