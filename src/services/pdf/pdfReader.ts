export interface PdfReader {
  /** Fetches what reading a PDF offline will take. */
  keepAtHand(): void;
  /** Gets ready while the student is choosing a file. */
  warmUp(): void;
}

/** Null on a phone, whose reader is part of the app. */
export const pdfReader = null as PdfReader | null;
