import { expect, it } from 'vitest';
import { isBasicFamily, layoutsOf } from './templates';

const layouts = (front: string, back: string) =>
  layoutsOf({
    isCloze: false,
    stockKind: 1,
    fields: ['表', 'Dos long', 'Extra'].map((name) => ({ name, tag: null })),
    templates: [{ front, back }],
  });

it.each([
  ['{{ 表 }}', '{{FrontSide}}{{Dos long}} {{Tags}}', true],
  ['{{表}}{{type:Dos long}}', '{{FrontSide}}', true],
  [
    '{{#Extra}}{{furigana:表}}{{/Extra}}',
    '{{表}}{{Dos long}}<!-- {{Extra}} -->',
    true,
  ],
  ['{{表}}', '{{Dos long}}{{Extra}}', false],
  ['{{表}}{{hint:Extra}}', '{{Dos long}}', false],
  ['{{表}}', '{{FrontSide}}', false],
])('%s over %s is basic: %s', (front, back, isBasic) => {
  expect(isBasicFamily(layouts(front, back))).toBe(isBasic);
});

it("keeps a template's own question", () => {
  const [{ wording }] = layouts(
    '<p>Where is <b>{{表}}</b>?</p>{{^表}}Empty{{/表}}',
    '',
  );
  expect(wording).toEqual(['Where is ', '?']);
});
