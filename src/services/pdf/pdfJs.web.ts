import type * as PdfJs from 'pdfjs-dist';
import { Problem } from '@/utils/problems';

// Written by scripts/copyPdfJs.js.
const FOLDER = '/pdfjs';
const CHUNK_BYTES = 2 ** 20;

// pdf.js draws an unreadable page as a blank one, and only its worker warns.
const WARNING = 'warning';
const REPORT_WARNINGS = `console.warn = () => postMessage('${WARNING}');`;
let warnings = 0;

/** How often the worker has met something wrong, in any file. */
export const countWarnings = (): number => warnings;

/** Keeps a success, and tries again after a failure. */
const untilDone = <Result>(
  job: () => Promise<Result>,
): (() => Promise<Result>) => {
  let attempt: Promise<Result> | undefined;
  return () => {
    attempt ??= job().catch((error) => {
      attempt = undefined;
      throw error;
    });
    return attempt;
  };
};

const download = async (name: string): Promise<Blob> => {
  const response = await fetch(`${FOLDER}/${name}`, { priority: 'low' });
  if (!response.ok) throw new Error(`${name}: ${response.status}`);
  return response.blob();
};

/** Holds all of pdf.js as bytes, so that it can start later while offline. */
export const downloadPdfJs = untilDone(() =>
  Promise.all([
    download('pdf.js'),
    download('worker.js'),
    download('data.json'),
    download('data.bin'),
  ]),
);

export const startPdfJs = untilDone(async () => {
  const [code, workerCode, index, data] = await downloadPdfJs();
  const script = new Blob([REPORT_WARNINGS, workerCode], {
    type: 'text/javascript',
  });
  const port = new Worker(URL.createObjectURL(script), { type: 'module' });
  port.addEventListener('message', ({ data }) => {
    if (data === WARNING) warnings += 1;
  });
  const codeUrl = URL.createObjectURL(
    new Blob([code], { type: 'text/javascript' }),
  );
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ codeUrl);
  const places: Record<string, [number, number]> = JSON.parse(
    await index.text(),
  );
  // Serves the fonts, CJK tables and image decoders that a file asks for.
  class BinaryDataFactory {
    async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
      const place = places[filename];
      if (!place) throw new Error(`pdf.js has no ${filename}`);
      return new Uint8Array(await data.slice(...place).arrayBuffer());
    }
  }
  const worker = pdfJs.PDFWorker.create({
    port,
    verbosity: pdfJs.VerbosityLevel.WARNINGS,
  });
  return { pdfJs, options: { worker, BinaryDataFactory } };
});

/** Reads only the parts of `file` that are needed. */
export const readPdf = async (file: Blob): Promise<PdfJs.PDFDocumentProxy> => {
  const { pdfJs, options } = await startPdfJs().catch(() => {
    throw new Problem('The PDF reader did not load. Connect and try again.');
  });
  const range = new pdfJs.PDFDataRangeTransport(file.size, null);
  range.requestDataRange = async (begin, end) =>
    range.onDataRange(
      begin,
      new Uint8Array(await file.slice(begin, end).arrayBuffer()),
    );
  const loading = pdfJs.getDocument({
    ...options,
    range,
    rangeChunkSize: CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    useWorkerFetch: false,
    useSystemFonts: false,
    isEvalSupported: false,
    verbosity: pdfJs.VerbosityLevel.ERRORS,
  });
  return loading.promise.catch(async (error) => {
    await loading.destroy();
    throw error;
  });
};
