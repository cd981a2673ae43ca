import { Parser } from 'htmlparser2';

const words = (list: string): Set<string> => new Set(list.split(' '));

const UNSEEN = words('script style head template noscript iframe rp button');
const BLOCKS = words(
  'address article aside blockquote center dd details div dl dt figcaption figure footer h1 h2 h3 h4 h5 h6 header hr li main ol p pre section summary table tr ul',
);
const SOUNDS = words('audio video source');
const PLAIN = '0123456789+-−=()';
const SCRIPTS: Record<string, { forms: string; sign: string }> = {
  sup: { forms: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾', sign: '^' },
  sub: { forms: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎', sign: '_' },
};

// Dropping the tags alone would turn 10² into 102.
const raised = (text: string, tag: string): string => {
  const { forms = '', sign = '' } = SCRIPTS[tag] ?? {};
  const letters = [...text].map((letter) => forms[PLAIN.indexOf(letter)]);
  if (letters.every(Boolean)) return letters.join('');
  return text.length === 1 ? `${sign}${text}` : `${sign}(${text})`;
};

interface Element {
  tag: string;
  isUnseen: boolean;
  keepsSpaces: boolean;
  /** List items or table cells so far. */
  items: number;
  firstPiece: number;
}

export interface FieldContent {
  text: string;
  /** Media names as written, with entities decoded. */
  images: string[];
  sounds: string[];
}

/** What a reader would see of `html`. Nothing in it is run or fetched. */
export const htmlText = (html: string): FieldContent => {
  const pieces: string[] = [];
  const images: string[] = [];
  const sounds: string[] = [];
  const open: Element[] = [];
  // Space owed before the next word, so that none trails or leads.
  let gap = '';

  const write = (text: string): void => {
    if (pieces.length > 0 && gap) pieces.push(gap);
    pieces.push(text);
    gap = '';
  };
  const breakLine = (): void => {
    if (!gap.startsWith('\n')) gap = '\n';
  };
  let isAfterBullet = false;

  const begin = (tag: string, parent: Element | undefined): void => {
    if (BLOCKS.has(tag) && !isAfterBullet) breakLine();
    if (tag === 'br') {
      if (parent?.keepsSpaces) write('\n');
      else gap = gap.startsWith('\n') ? '\n\n' : '\n';
    } else if (tag === 'li') {
      breakLine();
      write(parent?.tag === 'ol' ? `${++parent.items}.` : '•');
      gap = ' ';
      isAfterBullet = true;
    } else if ((tag === 'td' || tag === 'th') && parent && parent.items++) {
      gap = ' | ';
    } else if (tag === 'rt') write('(');
  };

  new Parser({
    onopentag: (tag, { src, style = '' }) => {
      const parent = open.at(-1);
      const isUnseen =
        parent?.isUnseen || UNSEEN.has(tag) || /display:\s*none/.test(style);
      const keepsSpaces =
        parent?.keepsSpaces ||
        tag === 'pre' ||
        /white-space:\s*pre/.test(style);
      open.push({
        tag,
        isUnseen,
        keepsSpaces,
        items: 0,
        firstPiece: pieces.length,
      });
      if (isUnseen) return;
      if (src && tag === 'img') images.push(src);
      if (src && SOUNDS.has(tag)) sounds.push(src);
      begin(tag, parent);
    },
    ontext: (text) => {
      const element = open.at(-1);
      if (element?.isUnseen) return;
      const seen = element?.keepsSpaces
        ? text
        : text.replace(/\s+/g, ' ').trim();
      if (element?.keepsSpaces) write(text);
      else {
        if (/^\s/.test(text)) gap ||= ' ';
        if (seen) write(seen);
        if (/\s$/.test(text)) gap ||= ' ';
      }
      if (seen) isAfterBullet = false;
    },
    onclosetag: (tag) => {
      const element = open.pop();
      if (!element || element.isUnseen) return;
      if (BLOCKS.has(tag)) breakLine();
      else if (tag === 'rt') write(')');
      else if (tag === 'sup' || tag === 'sub') {
        const inner = pieces.splice(element.firstPiece).join('');
        const bare = inner.trimStart();
        if (bare) pieces.push(inner.slice(0, -bare.length) + raised(bare, tag));
      }
    },
  }).end(html);
  return { text: pieces.join(''), images, sounds };
};
