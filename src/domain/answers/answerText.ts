const MAX_ANSWER_CHARACTERS = 2000;

/** In code points, so that a plain emoji counts once. */
export const countCharacters = (text: string): number => [...text].length;

/** An imported answer may be longer, and can be edited without being cut. */
export const characterLimit = (openedText: string | null): number =>
  Math.max(MAX_ANSWER_CHARACTERS, countCharacters(openedText ?? ''));

export const cutText = (text: string, limit: number): string =>
  [...text].slice(0, limit).join('');
