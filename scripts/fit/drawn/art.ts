import type { Dice } from './dice';
import type { Sheet } from './sheet';

type Motif = (dice: Dice, x: number, y: number, radius: number) => string;

const repeat = (count: number, svg: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => svg(index)).join('');

const organ: Motif = (dice, x, y, radius) => {
  const corner = (index: number) => {
    const reach = radius * dice.between(0.6, 1.2);
    return `${x + reach * Math.cos(index * 0.63)} ${y + reach * Math.sin(index * 0.63)} `;
  };
  const path = `M${corner(0)}${repeat(5, (index) => `Q${corner(2 * index + 1)}${corner(2 * index + 2)}`)}Z`;
  return `<path d="${path}" fill="${dice.colour(40, 90)}" stroke="${dice.colour(5, 50)}" stroke-width="${dice.between(0, 4)}"/>`;
};

const vessels: Motif = (dice, x, y, radius) => {
  const branch = (
    fromX: number,
    fromY: number,
    angle: number,
    length: number,
  ): string => {
    if (length < 9) return '';
    const [toX, toY] = [
      fromX + length * Math.cos(angle),
      fromY + length * Math.sin(angle),
    ];
    return (
      `<path d="M${fromX} ${fromY}L${toX} ${toY}" stroke-width="${length / 12}"/>` +
      repeat(2, () =>
        branch(
          toX,
          toY,
          angle + dice.around(0.9),
          length * dice.between(0.55, 0.8),
        ),
      )
    );
  };
  return `<g stroke="${dice.colour(20, 55)}">${branch(x, y, dice.around(Math.PI), radius / 2)}</g>`;
};

const granules: Motif = (dice, x, y, radius) => {
  const size = dice.between(2, 10);
  const granule = () =>
    `<ellipse cx="${x + dice.around(radius / 2)}" cy="${y + dice.around(radius / 2)}" rx="${size}" ry="${size * dice.between(0.6, 1.4)}"/>`;
  return `<g fill="${dice.colour(15, 85)}" stroke="${dice.colour(10, 40)}">${repeat(dice.whole(5, 25), granule)}</g>`;
};

const ribs: Motif = (dice, x, y, radius) => {
  const pitch = dice.between(6, 20);
  const rib = (index: number) =>
    `<path d="M${x + index * pitch} ${y}q${pitch} ${radius / 6} 0 ${radius / 3}"/>`;
  return `<g fill="none" stroke="${dice.colour(10, 50)}" stroke-width="2" transform="rotate(${dice.around(90)} ${x} ${y})">${repeat(dice.whole(4, 12), rib)}</g>`;
};

/** Fills the middle of a sheet with shapes that are easy to take for text. */
export const drawArt = (sheet: Sheet): void => {
  const { dice } = sheet;
  const { width, height } = sheet.size;
  const scatter = (count: number, motifs: Motif[]) =>
    repeat(count, () =>
      dice.pick(motifs)(
        dice,
        width * dice.between(0.36, 0.64),
        height * dice.between(0.2, 0.8),
        width * dice.between(0.04, 0.16),
      ),
    );
  sheet.draw(scatter(dice.whole(4, 12), [organ]));
  sheet.draw(scatter(dice.whole(2, 9), [vessels, granules, ribs]));
};
