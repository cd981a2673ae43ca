import { decodeHTML } from 'entities';
import { sha1 } from 'js-sha1';
import { type FieldContent, htmlText } from './htmlText';

const SOUND = /\[sound:([^\]]{1,500})\]/g;
const LATEX = /\[(latex|\$\$?)\]([\s\S]{1,10000}?)\[\/\1\]/gi;
// SQLite ends a text at a NUL, and Anki splits fields at U+001F.
const CONTROL_CHARACTERS = /(?![\n\t])\p{Cc}/gu;
const ODD_SPACING = /^\s|\s$|\s\s|[^\S \n]/;

type HasFile = (name: string) => boolean;

// Anki names a formula's picture after the SHA-1 of its source.
const formulaPicture = (tag: string, html: string, has: HasFile): string => {
  const bare = html
    .replace(/<br( \/)?>|<div>/gi, '\n')
    .replace(/<[^<>]*>/g, '');
  const body = decodeHTML(bare).replaceAll('\u00a0', ' ');
  const source =
    { $: `$${body}$`, $$: `\\begin{displaymath}${body}\\end{displaymath}` }[
      tag
    ] ?? body;
  const stem = `latex-${sha1(source)}`;
  const name = [`${stem}.png`, `${stem}.svg`].find(has);
  return name ? `<img src="${name}">` : '';
};

/** A field as plain text and the media it names. */
export const readField = (
  html: string,
  has: HasFile = () => false,
): FieldContent => {
  if (!/[<&[]/.test(html)) {
    const text = html.replace(/\s+/g, ' ').replace(CONTROL_CHARACTERS, '');
    return { text: text.trim(), images: [], sounds: [] };
  }
  const content = htmlText(
    html
      .replace(
        SOUND,
        (_, name: string) =>
          `<audio src="${name.replaceAll('"', '&quot;')}"></audio>`,
      )
      .replace(
        LATEX,
        (_, tag: string, body: string) => body + formulaPicture(tag, body, has),
      ),
  );
  return { ...content, text: content.text.replace(CONTROL_CHARACTERS, '') };
};

export const joinContent = (parts: readonly FieldContent[]): FieldContent => ({
  text: parts
    .map((part) => part.text)
    .filter(Boolean)
    .join('\n\n'),
  images: parts.flatMap((part) => part.images),
  sounds: parts.flatMap((part) => part.sounds),
});

// Brackets and braces too, or typed text could become a sound or a cloze.
const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '[': '&#91;',
  '{': '&#123;',
  '\n': '<br>',
};

export const writeText = (typed: string): string => {
  const text = typed.replace(CONTROL_CHARACTERS, '');
  const html = text.replace(/[&<>[{\n]/g, (sign) => ESCAPES[sign] ?? sign);
  return ODD_SPACING.test(text)
    ? `<span style="white-space: pre-wrap">${html}</span>`
    : html;
};

/** The media names must be plain ASCII. */
export const writeField = ({ text, images, sounds }: FieldContent): string =>
  [
    writeText(text),
    ...images.map((name) => `<img src="${name}">`),
    ...sounds.map((name) => `[sound:${name}]`),
  ]
    .filter(Boolean)
    .join('<br>');
