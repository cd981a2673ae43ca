import type { Deck } from '@/domain/library/records';
import { DAY_MS } from '@/domain/schedule/day';
import { OCCLUSION_STOCK_KIND } from './ankiRows';
import { ankiDeckName } from './deckPath';
import type { DeckSettings } from './exactValues';
import { FIRST_DAY, toSeconds } from './scheduleToAnki';

// Anki takes a note for a stranger if its type's id, fields or templates have
// changed, and undoes the user's edits to a type whose `mod` has. Keep them.
export const OCCLUSION_TYPE_ID = 1_767_225_600_001;
export const BASIC_TYPE_ID = 1_767_225_600_002;
const TYPES_MODIFIED = 1_767_225_600;
export const DECK_ID = 1_767_225_600_003;

const integers = (names: string): string =>
  names.replace(/\w+/g, '"$&" INTEGER NOT NULL');
const texts = (names: string): string =>
  names.replace(/\w+/g, '$& TEXT NOT NULL');

/** Schema 11, which every version of Anki reads. */
export const COLLECTION_SCHEMA = `
CREATE TABLE col (id INTEGER PRIMARY KEY, ${integers('crt, mod, scm, ver, dty, usn, ls')},
  ${texts('conf, models, decks, dconf, tags')});
CREATE TABLE notes (id INTEGER PRIMARY KEY, ${texts('guid')}, ${integers('mid, mod, usn')},
  ${texts('tags, flds')}, ${integers('sfld, csum, flags')}, ${texts('data')});
CREATE TABLE cards (id INTEGER PRIMARY KEY,
  ${integers('nid, did, ord, mod, usn, type, queue, due, ivl, factor, reps, lapses, left, odue, odid, flags')},
  ${texts('data')});
CREATE TABLE revlog (id INTEGER PRIMARY KEY,
  ${integers('cid, usn, ease, ivl, lastIvl, factor, time, type')});
CREATE TABLE graves (${integers('usn, oid, type')});`;

/** Without them, Anki scans a whole table for each card that it imports. */
export const COLLECTION_INDEXES = `
CREATE INDEX ix_cards_nid ON cards (nid);
CREATE INDEX ix_revlog_cid ON revlog (cid);`;

const MASKED_PICTURE = `{{#Header}}<p>{{Header}}</p>{{/Header}}
<div hidden>{{cloze:Occlusion}}</div>
<div id="image-occlusion-container">{{Image}}<canvas id="image-occlusion-canvas"></canvas></div>
<script>
if (globalThis.anki?.imageOcclusion) anki.imageOcclusion.setup();
else document.getElementById("image-occlusion-container").textContent = "This card needs Anki 23.10 or later.";
</script>`;

const noteType = (
  id: number,
  name: string,
  fields: string[],
  [qfmt, afmt]: [string, string],
): object => {
  const isOcclusion = id === OCCLUSION_TYPE_ID;
  return {
    id,
    name,
    type: Number(isOcclusion),
    originalStockKind: isOcclusion ? OCCLUSION_STOCK_KIND : 1,
    mod: TYPES_MODIFIED,
    usn: 0,
    sortf: 0,
    did: null,
    css: '.card { font: 20px sans-serif; text-align: center; }',
    tmpls: [{ name: 'Card 1', ord: 0, qfmt, afmt }],
    flds: fields.map((field, ord) => ({
      name: field,
      ord,
      sticky: false,
      rtl: false,
      font: 'Arial',
      size: 20,
      ...(isOcclusion && { tag: ord, preventDeletion: ord < 4 }),
    })),
  };
};

const NOTE_TYPES = {
  [OCCLUSION_TYPE_ID]: noteType(
    OCCLUSION_TYPE_ID,
    'Image Occlusion (Coverslip)',
    ['Occlusion', 'Image', 'Header', 'Back Extra', 'Comments'],
    [
      MASKED_PICTURE,
      `${MASKED_PICTURE}\n{{#Back Extra}}<p>{{Back Extra}}</p>{{/Back Extra}}`,
    ],
  ),
  [BASIC_TYPE_ID]: noteType(
    BASIC_TYPE_ID,
    'Basic (Coverslip)',
    ['Front', 'Back'],
    ['{{Front}}', '{{FrontSide}}<hr id="answer">{{Back}}'],
  ),
};

const PRESET = {
  id: 1,
  name: 'Default',
  mod: 0,
  usn: 0,
  maxTaken: 60,
  autoplay: true,
  timer: 0,
  new: {
    delays: [1, 10],
    ints: [1, 4, 0],
    initialFactor: 2500,
    order: 1,
    perDay: 20,
  },
  rev: { ease4: 1.3, hardFactor: 1.2, ivlFct: 1, maxIvl: 36_500, perDay: 200 },
  lapse: { delays: [10], leechAction: 1, leechFails: 8, minInt: 1, mult: 0 },
};

/** The one row of `col`. */
export const collectionRow = (deck: Deck, now: number): (string | number)[] => {
  const { examDate, examSetOn, intensity } = deck;
  const coverslip: DeckSettings = { examDate, examSetOn, intensity };
  const unused = [0, 0];
  const ankiDeck = {
    id: DECK_ID,
    name: ankiDeckName(deck.name),
    mod: toSeconds(deck.updatedAt),
    usn: 0,
    collapsed: false,
    dyn: 0,
    conf: PRESET.id,
    newToday: unused,
    revToday: unused,
    lrnToday: unused,
    timeToday: unused,
  };
  const json = [
    { schedVer: 2, creationOffset: 0, rollover: 4, coverslip },
    NOTE_TYPES,
    { [DECK_ID]: ankiDeck },
    { [PRESET.id]: PRESET },
    {},
  ].map((value) => JSON.stringify(value));
  return [1, toSeconds(FIRST_DAY + DAY_MS / 2), now, now, 11, 0, 0, 0, ...json];
};
