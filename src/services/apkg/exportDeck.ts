import { packageFileName } from '@/domain/apkg/deckPath';
import type { ApkgParts, PackageOutput } from './apkgParts';
import { EXPORT_PART_BYTES } from './limits';
import { type Pace, startPace, type Watcher } from './pace';
import { cardRowWriter } from './write/cardRows';
import { type DeckSnapshot, snapshotDeck } from './write/deckSnapshot';
import {
  type ExportedFile,
  type ExportMedia,
  openExportMedia,
} from './write/exportMedia';
import { type PackageContent, writePackage } from './write/writePackage';

export interface ExportReport {
  cards: number;
  packages: number;
  /** Files that cards name and this device lacks. */
  missingFiles: number;
}

export interface ExportOptions extends Watcher {
  partBytes?: number;
}

/** A zip entry's two headers and its line in the media map. */
const ENTRY_BYTES = 200;
/** A zip without extensions, as jszip writes, holds 65,535 entries. */
const MOST_FILES = 60_000;

const splitIntoPackages = async (
  snapshot: DeckSnapshot,
  media: ExportMedia,
  { now, partBytes }: Record<'now' | 'partBytes', number>,
  pace: Pace,
): Promise<PackageContent[]> => {
  const rowsOf = cardRowWriter(snapshot, now);
  let part: PackageContent = { cards: [], files: new Map() };
  const packages = [part];
  let bytes = 0;
  const bytesToAdd = (files: readonly ExportedFile[]): number =>
    files.reduce(
      (sum, { name, size }) =>
        sum + (part.files.has(name) ? 0 : size + ENTRY_BYTES),
      0,
    );

  for (const [index, card] of snapshot.cards.entries()) {
    const carried = await media.of(
      card.masked?.image,
      card.question.front,
      card.answer,
    );
    const rows = rowsOf(card, carried);
    const isFull =
      bytes + rows.bytes + bytesToAdd(carried.files) > partBytes ||
      part.files.size > MOST_FILES;
    if (isFull && part.cards.length > 0) {
      part = { cards: [], files: new Map() };
      packages.push(part);
      bytes = 0;
    }
    bytes += rows.bytes + bytesToAdd(carried.files);
    part.cards.push(rows);
    for (const file of carried.files) part.files.set(file.name, file);
    await pace.step(index / snapshot.cards.length);
  }
  return packages;
};

/**
 * Writes every card of a deck, in as many packages as it takes for each to be
 * importable. It changes nothing in the library. Rejects with `Cancelled`.
 */
export const exportDeck = async (
  parts: ApkgParts,
  deckId: string,
  openOutput: (fileName: string) => PackageOutput,
  { partBytes = EXPORT_PART_BYTES, ...watcher }: ExportOptions = {},
): Promise<ExportReport> => {
  const { library } = parts;
  const pace = startPace(watcher);
  const snapshot = await library.read((sql) =>
    snapshotDeck(sql, deckId, pace.between(0, 0.2)),
  );
  const { deck } = snapshot;
  const media = openExportMedia(parts);
  try {
    const limits = { now: library.now(), partBytes };
    const packages = await splitIntoPackages(
      snapshot,
      media,
      limits,
      pace.between(0.2, 0.4),
    );
    const writing = pace.between(0.4, 1);
    const count = packages.length;
    for (const [index, content] of packages.entries()) {
      const output = openOutput(
        packageFileName(deck.name, count > 1 ? index + 1 : null),
      );
      try {
        await writePackage(
          parts,
          deck,
          content,
          output,
          writing.between(index / count, (index + 1) / count),
        );
        await writing.step();
      } catch (error) {
        output.discard();
        throw error;
      }
      await output.finish();
    }
    const missing = packages
      .flatMap(({ files }) => [...files.values()])
      .filter((file) => file.size === 0);
    return {
      cards: snapshot.cards.length,
      packages: count,
      missingFiles: new Set(missing).size,
    };
  } finally {
    await library.discardMedia(media.temporary);
  }
};
