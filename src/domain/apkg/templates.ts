import type { NoteType } from './ankiRows';
import { readField } from './fields';

const TAG = /\{\{+([^{}]*)\}\}+/g;
const FIELD_SPOT = '\ue000';

/** By position in the note, the fields that a template shows. */
export interface Layout {
  front: number[];
  /** Those that the back adds. */
  back: number[];
  /** The template's own words before and after the front's first field. */
  wording: [string, string];
}

const readTag = (
  type: NoteType,
  inner: string,
): { field: number; isTyped: boolean } => {
  const filters = inner.split(':').map((part) => part.trim());
  const name = filters.pop();
  // A section's tag starts with #, ^ or /, so it names no field.
  const field = type.fields.findIndex((other) => other.name === name);
  return { field, isTyped: filters.includes('type') };
};

const layoutOf = (
  type: NoteType,
  template: NoteType['templates'][number],
): Layout => {
  const tagsIn = (side: string): ReturnType<typeof readTag>[] =>
    [...side.replace(/<!--[\s\S]*?(-->|$)/g, '').matchAll(TAG)]
      .map(([, inner = '']) => readTag(type, inner))
      .filter(({ field }) => field >= 0);
  const asked = tagsIn(template.front);
  const front = new Set(
    asked.filter((tag) => !tag.isTyped).map((tag) => tag.field),
  );
  const back = new Set(
    [...asked, ...tagsIn(template.back)].map((tag) => tag.field),
  );
  const { text } = readField(
    template.front
      .replace(/\{\{\^([^{}]+)\}\}[\s\S]*?\{\{\/\1\}\}/g, '')
      .replace(TAG, (_, inner: string) => {
        const { field, isTyped } = readTag(type, inner);
        return field >= 0 && !isTyped ? FIELD_SPOT : '';
      }),
  );
  const [before = '', ...after] = text.includes(FIELD_SPOT)
    ? text.split(FIELD_SPOT)
    : [];
  return {
    front: [...front],
    back: [...back].filter((field) => !front.has(field)),
    wording: [before, after.join('').trimEnd()],
  };
};

export const layoutsOf = (type: NoteType): Layout[] =>
  type.templates.map((template) => layoutOf(type, template));

export const isBasicFamily = (layouts: readonly Layout[]): boolean =>
  layouts.length > 0 &&
  layouts.every(({ front, back }) => front.length === 1 && back.length === 1);
