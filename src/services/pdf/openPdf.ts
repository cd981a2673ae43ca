import { MAX_PDF_BYTES, MAX_PDF_PAGES } from '@/domain/import/limits';
import {
  fileProblem,
  inspectFile,
  type SourceFile,
} from '@/services/images/sourceFile';
import { formatBytes } from '@/utils/formatBytes';
import { isDiskFull, Problem } from '@/utils/problems';
import { loadPdf } from './loadPdf';
import type { PdfDocument } from './pdfDocument';

export class LockedPdf extends Problem {}

const DAMAGED = 'is damaged. Download or export it again';

/** Throws a `Problem` that names the file and what is wrong with it. */
export const openPdf = async (file: SourceFile): Promise<PdfDocument> => {
  const { kind, size } = await inspectFile(file);
  if (kind.type === 'image')
    throw fileProblem(file, 'is an image. Use Import images for it');
  if (kind.type !== 'pdf') throw fileProblem(file, 'is not a PDF');
  if (size > MAX_PDF_BYTES) {
    throw fileProblem(
      file,
      `is over the limit of ${formatBytes(MAX_PDF_BYTES)}. Split it first`,
    );
  }
  const pdf = await loadPdf(file.url).catch((error) => {
    if (error instanceof Problem || isDiskFull(error)) throw error;
    // All three renderers use the word.
    if (!/password/i.test(String(error))) throw fileProblem(file, DAMAGED);
    throw new LockedPdf(
      `“${file.name}” needs a password. Save a copy without one, and import that.`,
    );
  });
  if (pdf.pageCount > 0 && pdf.pageCount <= MAX_PDF_PAGES) return pdf;
  pdf.close();
  throw fileProblem(
    file,
    pdf.pageCount === 0
      ? DAMAGED
      : `is over the limit of ${MAX_PDF_PAGES.toLocaleString()} pages. Split it first`,
  );
};
