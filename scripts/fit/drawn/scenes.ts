import {
  type Box,
  grow,
  heightOf,
  middleY,
  widthOf,
} from '@/domain/labels/box';
import { drawArt } from './art';
import type { Dice } from './dice';
import { Sheet } from './sheet';

const blankSheet = (dice: Dice, aspect: number, darkShare: number) => {
  const width = dice.whole(1000, 1600);
  const dark = dice.chance(darkShare);
  const light = dice.chance(0.6) ? 'white' : dice.colour(85, 97);
  const sheet = new Sheet(
    dice,
    { width, height: Math.round(width * aspect) },
    dark ? dice.colour(5, 25) : light,
  );
  return { sheet, colour: dark ? dice.colour(80, 100) : dice.colour(0, 35) };
};

const drawPill = (sheet: Sheet, label: Box, fill: string) => {
  const { dice } = sheet;
  const height = Math.min(heightOf(label), widthOf(label));
  const pill = grow(
    label,
    height * dice.between(0.4, 0.9),
    height * dice.between(0.25, 0.6),
  );
  sheet.draw(
    `<rect x="${pill.left}" y="${pill.top}" width="${widthOf(pill)}" height="${heightOf(pill)}" rx="${dice.between(0, height)}" fill="${fill}" stroke="#333" stroke-width="${dice.pick([0, 2])}"/>`,
  );
};

const diagram = async (dice: Dice) => {
  const { sheet, colour } = blankSheet(dice, dice.between(0.65, 1.2), 0.15);
  const { width, height } = sheet.size;
  const size = width * dice.between(0.012, 0.028);
  const pillShare = dice.pick([0, 0, 0.1, 0.7]);
  const leader = dice.chance(0.5) ? colour : dice.colour(30, 55);
  drawArt(sheet);
  for (let tries = 0; tries < 36; tries++) {
    const turned = dice.chance(0.08);
    const pill = dice.chance(pillShare);
    const lightText = dice.chance(0.5);
    const style = {
      size,
      turned,
      bold: dice.chance(0.2),
      colour: pill ? (lightText ? 'white' : 'black') : colour,
    };
    const lettering = await sheet.letter(
      sheet.writing.phrase(1, dice.pick([1, 2, 3])),
      style,
    );
    const onLeft = dice.chance(0.5);
    const x = onLeft
      ? width * dice.between(0.12, 0.34) - lettering.ink.right
      : width * dice.between(0.66, 0.88);
    const y = dice.between(0, height);
    const box = sheet.place(
      lettering,
      x,
      y,
      2 * size,
      size * (pillShare ? 1.2 : 0.4),
    );
    if (!box) continue;
    const gap = size * dice.between(0, 0.5);
    const end = onLeft ? box.right + gap : box.left - gap;
    const drop = dice.chance(0.4) ? 0 : dice.around(height / 6);
    sheet.line(
      end,
      middleY(box),
      width * dice.between(0.4, 0.6),
      middleY(box) + drop,
      leader,
      dice.between(1, 2.5),
    );
    if (pill)
      drawPill(
        sheet,
        box,
        lightText ? dice.colour(15, 42) : dice.colour(62, 92),
      );
    else if (!turned && dice.chance(0.25)) {
      const second = await sheet.letter(sheet.writing.phrase(1, 1), style);
      sheet.place(second, x, y + size * dice.between(1.1, 1.35), size);
    }
  }
  return sheet;
};

/** Fills a column with lines of text, each as long as it can be. */
const writeLines = async (
  sheet: Sheet,
  column: Box,
  size: number,
  colour: string,
  bullets: boolean,
) => {
  const { dice } = sheet;
  const pitch = size * dice.between(1.18, 1.5);
  for (let y = column.top + size; y < column.bottom; y += pitch) {
    const opens = dice.chance(bullets ? 0.6 : 0.15);
    if (opens) y += 0.6 * pitch;
    const style = { size, colour, bold: opens && dice.chance(0.3) };
    for (let words = dice.whole(opens ? 3 : 7, 10); words > 0; words--) {
      const lettering = await sheet.letter(
        sheet.writing.phrase(words, words),
        style,
      );
      if (lettering.ink.right > widthOf(column)) continue;
      if (sheet.place(lettering, column.left, y) && opens && bullets) {
        sheet.draw(
          `<circle cx="${column.left - size}" cy="${y - size / 3}" r="${size / 7}" fill="${colour}"/>`,
        );
      }
      break;
    }
  }
};

const slide = async (dice: Dice) => {
  const { sheet, colour } = blankSheet(dice, dice.pick([0.5625, 0.75]), 0.35);
  const { width, height } = sheet.size;
  const size = width * dice.between(0.018, 0.032);
  sheet.draw(
    `<rect width="100%" height="${3.6 * size}" fill="${dice.colour(15, 40)}"/>`,
  );
  const title = await sheet.letter(sheet.writing.phrase(1, 3), {
    size: 1.7 * size,
    colour: 'white',
    bold: dice.chance(0.5),
  });
  sheet.place(title, 2 * size, 2.4 * size);
  await writeLines(
    sheet,
    {
      left: 3 * size,
      top: 5 * size,
      right: 0.9 * width,
      bottom: 0.85 * height,
    },
    size,
    colour,
    true,
  );
  return sheet;
};

const page = async (dice: Dice) => {
  const { sheet, colour } = blankSheet(dice, 1.3, 0);
  const { width, height } = sheet.size;
  const size = width * dice.between(0.015, 0.021);
  for (const left of [0.08 * width, 0.52 * width]) {
    await writeLines(
      sheet,
      {
        left,
        top: 0.1 * height,
        right: left + 0.41 * width,
        bottom: height * dice.between(0.3, 0.6),
      },
      size,
      colour,
      false,
    );
  }
  return sheet;
};

const table = async (dice: Dice) => {
  const { sheet, colour } = blankSheet(dice, 0.6, 0.15);
  const size = sheet.size.width * dice.between(0.013, 0.022);
  const [cellWidth, cellHeight] = [
    size * dice.between(8, 11),
    size * dice.between(1.6, 2.6),
  ];
  const rule = dice.chance(0.5) ? colour : 'grey';
  for (let cell = 0; cell < 28; cell++) {
    const [x, y] = [
      40 + (cell % 4) * cellWidth,
      40 + Math.floor(cell / 4) * cellHeight,
    ];
    sheet.draw(
      `<rect x="${x}" y="${y}" width="${cellWidth}" height="${cellHeight}" fill="none" stroke="${rule}" stroke-width="1.5"/>`,
    );
    const lettering = await sheet.letter(sheet.writing.phrase(1, 2), {
      size,
      colour,
      bold: cell < 4,
    });
    if (lettering.ink.right > cellWidth - size) continue;
    sheet.place(
      lettering,
      x + size * dice.between(0.25, 0.7),
      y + cellHeight / 2 + size / 3,
    );
  }
  return sheet;
};

export const SCENES = { diagram, slide, page, table };
