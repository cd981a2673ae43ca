import { downloadPdfJs, startPdfJs } from './pdfJs.web';
import type { PdfReader } from './pdfReader';

// A failure is tried again, and reported, when a PDF is opened.
export const pdfReader: PdfReader = {
  keepAtHand: () => void downloadPdfJs().catch(() => undefined),
  warmUp: () => void startPdfJs().catch(() => undefined),
};
