import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readField, writeField } from './fields';

it.each([
  [' plain\n text ', 'plain text'],
  ['a&nbsp;&amp;&#x1F9E6; <b>b</b><i>c</i>', 'a &🧦 bc'],
  ['one<div>two</div><div><br></div><div>three<br></div>', 'one\ntwo\n\nthree'],
  ['<ol><li><p>a</p></li><li>b</li></ol><ul><li>c</ul>', '1. a\n2. b\n• c'],
  [
    '<table><tr><th>a</th> <td>b</td></tr><tr><td>c<td>d</table>',
    'a | b\nc | d',
  ],
  [
    '10<sup>-3</sup> V<sub>max</sub> e<sup>x</sup> CO<sub>2</sub>',
    '10⁻³ V_(max) e^x CO₂',
  ],
  ['<pre>if a:\n  b</pre>', 'if a:\n  b'],
  ['<ruby>子<rt>こ</rt></ruby>', '子(こ)'],
  [
    '<script>alert(1)</script><style>a{}</style><!-- c --><p style="display:none">x</p>seen',
    'seen',
  ],
  ['1 < 2 and \\(x^2\\)', '1 < 2 and \\(x^2\\)'],
  ['a&#0;b\u0000', 'a\ufffdb'],
])('reads %j as %j', (html, text) => {
  expect(readField(html).text).toBe(text);
});

it('finds media however it is quoted', () => {
  const html = `<img src="a &amp; b.png"><IMG alt=x src='c.png'><img src=d.png>[sound:e&amp;f.mp3]<audio src="g.ogg">`;
  expect(readField(html)).toEqual({
    text: '',
    images: ['a & b.png', 'c.png', 'd.png'],
    sounds: ['e&f.mp3', 'g.ogg'],
  });
});

it('keeps the source of a formula, and its picture if the package has one', () => {
  const name = `latex-${createHash('sha1').update('$a<b$').digest('hex')}.png`;
  expect(
    readField('[$]a&lt;b[/$] [$]c[/$]', (other) => other === name),
  ).toEqual({ text: 'a<b c', images: [name], sounds: [] });
});

it('reads back whatever was typed, as text', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 3 }),
    fc.constantFrom(
      ...' |\n|\t|\u00a0|<br>|&amp;|[sound:a]|[$]|[/$]|<img src=a>'.split('|'),
    ),
  );
  fc.assert(
    fc.property(fc.array(piece), fc.subarray(['a.png']), (pieces, images) => {
      const content = { text: pieces.join(''), images, sounds: ['b.m4a'] };
      expect(readField(writeField(content))).toEqual(content);
    }),
    { numRuns: 1000 },
  );
});
