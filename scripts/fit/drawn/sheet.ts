import sharp from 'sharp';
import {
  type Box,
  enclose,
  grow,
  sharedArea,
  shift,
} from '@/domain/labels/box';
import type { Size } from '@/domain/masks/rect';
import type { Dice } from './dice';
import { pickWriting, type Writing } from './writing';

interface Style {
  size: number;
  colour: string;
  bold?: boolean;
  /** Runs up the page. */
  turned?: boolean;
}

/** Text and its ink's box, both measured from the start of its baseline. */
interface Lettering {
  text: string;
  svg: string;
  ink: Box;
  /** The ink's extent in each column of pixels. */
  columns: Box[];
}

export interface Label extends Box {
  text: string;
  columns: Box[];
}

const svgOf = ({ width, height }: Size, body: string) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
  );

const VISIBLE_ALPHA = 40;

const inkColumns = (alpha: Buffer, { width, height }: Size): Box[] => {
  const columns: Box[] = [];
  for (let x = 0; x < width; x++) {
    const inked = (y: number) =>
      (alpha[y * width + x] as number) > VISIBLE_ALPHA;
    let [top, bottom] = [0, height];
    while (top < bottom && !inked(top)) top++;
    while (top < bottom && !inked(bottom - 1)) bottom--;
    if (top < bottom) columns.push({ left: x, top, right: x + 1, bottom });
  }
  return columns;
};

/** A picture being drawn, which knows where each label's ink is. */
export class Sheet {
  readonly labels: Label[] = [];
  readonly writing: Writing;
  private shapes = '';
  private texts = '';

  constructor(
    readonly dice: Dice,
    readonly size: Size,
    background: string,
  ) {
    this.writing = pickWriting(dice);
    this.draw(`<rect width="100%" height="100%" fill="${background}"/>`);
  }

  draw(svg: string): void {
    this.shapes += svg;
  }

  line(
    x1: number,
    y1: number,
    x2: number,
    y2: number,
    colour: string,
    pen: number,
  ): void {
    this.draw(
      `<path d="M${x1} ${y1}L${x2} ${y2}" stroke="${colour}" stroke-width="${pen}"/>`,
    );
  }

  async letter(text: string, style: Style): Promise<Lettering> {
    const svg = `<text font-family="${this.writing.font}" font-size="${style.size}" font-weight="${style.bold ? 700 : 400}" fill="${style.colour}" transform="rotate(${style.turned ? -90 : 0})">${text}</text>`;
    const margin = Math.ceil(2 * style.size);
    const length = margin * (text.length + 1);
    const [width, height] = style.turned
      ? [2 * margin, length]
      : [length, 2 * margin];
    const y = height - margin;
    const { data, info } = await sharp(
      svgOf(
        { width, height },
        `<g transform="translate(${margin} ${y})">${svg}</g>`,
      ),
    )
      .extractChannel('alpha')
      .raw()
      .toBuffer({ resolveWithObject: true });
    const columns = inkColumns(data, info).map((box) =>
      shift(box, -margin, -y),
    );
    return { text, svg, ink: enclose(columns), columns };
  }

  /** Null if the text would leave the sheet or come too near another label. */
  place(
    { text, svg, ink, columns }: Lettering,
    atX: number,
    atY: number,
    clearX = 0,
    clearY = 0,
  ): Box | null {
    const [x, y] = [Math.round(atX), Math.round(atY)];
    const box = shift(ink, x, y);
    const { width, height } = this.size;
    if (
      box.left < 8 ||
      box.top < 8 ||
      box.right > width - 8 ||
      box.bottom > height - 8
    )
      return null;
    const room = grow(box, clearX, clearY);
    if (this.labels.some((label) => sharedArea(label, room) > 0)) return null;
    this.labels.push({
      ...box,
      text,
      columns: columns.map((column) => shift(column, x, y)),
    });
    this.texts += `<g transform="translate(${x} ${y})">${svg}</g>`;
    return box;
  }

  png(): Promise<Buffer> {
    return sharp(svgOf(this.size, this.shapes + this.texts))
      .removeAlpha()
      .png()
      .toBuffer();
  }
}
