import {buffer} from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import {encode} from 'uqr';
import {directionOf, type Direction} from '#common/domain/direction';
import type {Language} from '#common/domain/languages';
import {linesOf, paragraphOf, runsOf, type Placed, type Run} from './lines';
import {FONTS} from './typefaces';

export const INK = {text: '#1C2733', quiet: '#4C5B69', hairline: '#D5DCE2', white: '#FFFFFF', black: '#000000'};

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Lettering {
  size: number;
  bold?: boolean;
  color?: string;
  /** `start` is where the paper's language begins a line. */
  align?: 'start' | 'center';
  /** In the middle of the box's height, not at its top. */
  middle?: boolean;
  spacing?: number;
}

export interface Line {
  letters: Placed[];
  /** It begins at the right or at the left of its place. */
  direction: Direction;
}

const SMALLEST_TYPE = 5;
/** Of the type's size, as Inter has them. */
const LINE_HEIGHT = 1.21;
const ASCENT = 0.97;
/** Arabic letters and their marks reach further up and down. */
const ARABIC_LINE_HEIGHT = 1.55;

export const lineHeightOf = (letters: Placed[]): number =>
  letters.some(({face}) => face.startsWith('arabic')) ? ARABIC_LINE_HEIGHT : LINE_HEIGHT;

const textOptions = ({spacing}: Lettering): PDFKit.Mixins.TextOptions => ({
  lineBreak: false,
  baseline: 'alphabetic',
  characterSpacing: spacing,
});

/** A PDF, and the page of it that is being drawn. */
export class Paper {
  readonly pdf: PDFKit.PDFDocument;
  private readonly direction: Direction;

  constructor(size: 'A4' | 'A6', title: string, language: Language) {
    this.pdf = new PdfDocument({size, margin: 0, bufferPages: true, lang: language, info: {Title: title}});
    this.direction = directionOf(language);
    for (const [name, font] of Object.entries(FONTS)) this.pdf.registerFont(name, font as unknown as Buffer);
  }

  get width(): number {
    return this.pdf.page.width;
  }

  /** A box laid out for reading from the left, at its place in the paper's language. */
  inReadingOrder(box: Box): Box {
    return this.direction === 'rtl' ? {...box, x: this.width - box.x - box.width} : box;
  }

  /** Shrinks the text until it fits its box. Only the smallest type breaks a word. */
  write(text: string, box: Box, lettering: Lettering): void {
    const {size, bold, middle} = lettering;
    const fits = (line: Placed[]): boolean => this.widthOf(line, lettering) <= box.width;

    const isSmallest = size <= SMALLEST_TYPE;
    const {letters} = paragraphOf(text, bold ? 'bold' : 'regular');
    const lines = linesOf(letters, fits, isSmallest);
    const step = size * lineHeightOf(letters);
    const spare = box.height - size * LINE_HEIGHT - (lines.length - 1) * step;
    if ((spare < 0 || !lines.every(fits)) && !isSmallest) {
      return this.write(text, box, {...lettering, size: size - 0.5});
    }

    for (const [index, line] of lines.entries()) {
      const y = box.y + (middle ? spare / 2 : 0) + index * step;
      this.writeLine({letters: line, direction: this.direction}, {...box, y}, lettering);
    }
  }

  /** The text's lines at its full size. Only a word that is longer than a line is broken. */
  wrap(text: string, width: number, lettering: Lettering): Line[] {
    const fits = (line: Placed[]): boolean => this.widthOf(line, lettering) <= width;
    return text.split('\n').flatMap(paragraph => {
      const face = lettering.bold ? 'bold' : 'regular';
      const {letters, direction} = paragraphOf(paragraph.replaceAll('\t', ' '), face);
      const lines = linesOf(letters, fits, false).flatMap(line => (fits(line) ? [line] : linesOf(line, fits, true)));
      // A single line stays under its label, whatever its script.
      if (lines.length <= 1) return {letters: lines[0] ?? [], direction: this.direction};
      return lines.map(line => ({letters: line, direction}));
    });
  }

  writeLine({letters, direction}: Line, place: Omit<Box, 'height'>, lettering: Lettering): void {
    const {size, align, color = INK.text} = lettering;
    const share = align === 'center' ? 0.5 : direction === 'rtl' ? 1 : 0;
    let x = place.x + (share && share * (place.width - this.widthOf(letters, lettering)));
    this.pdf.fillColor(color);
    for (const run of runsOf(letters)) {
      this.pdf.font(run.face, size).text(run.text, x, place.y + ASCENT * size, textOptions(lettering));
      x += this.widthOfRun(run, lettering);
    }
  }

  /** Leave white around it, four modules wide. */
  qrCode(link: string, x: number, y: number, side: number): void {
    const {data, size} = encode(link, {ecc: 'M', border: 0});
    this.pdf
      .save()
      .translate(x, y)
      .scale(side / size);
    data.forEach((row, top) => row.forEach((dark, left) => dark && this.pdf.rect(left, top, 1, 1)));
    this.pdf.fill(INK.black).restore();
  }

  rule(x: number, y: number, width: number): void {
    this.pdf.rect(x, y, width, 0.75).fill(INK.hairline);
  }

  finish(): Promise<Buffer> {
    this.pdf.end();
    return buffer(this.pdf);
  }

  private widthOfRun(run: Run, lettering: Lettering): number {
    return this.pdf.font(run.face, lettering.size).widthOfString(run.text, textOptions(lettering));
  }

  private widthOf(line: Placed[], lettering: Lettering): number {
    return runsOf(line).reduce((sum, run) => sum + this.widthOfRun(run, lettering), 0);
  }
}
