import {buffer} from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import {encode} from 'uqr';
import type {Language} from '#common/domain/languages';
import {linesOf, runsOf, type Run} from './lines';
import {FONTS, lettersOf, type Letter} from './typefaces';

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
  align?: 'left' | 'center';
  /** In the middle of the box's height, not at its top. */
  middle?: boolean;
  spacing?: number;
}

const SMALLEST_TYPE = 5;
/** Of the type's size, as Inter has them. */
const LINE_HEIGHT = 1.21;
const ASCENT = 0.97;

const textOptions = ({spacing}: Lettering): PDFKit.Mixins.TextOptions => ({
  lineBreak: false,
  baseline: 'alphabetic',
  characterSpacing: spacing,
});

/** A PDF, and the page of it that is being drawn. */
export class Paper {
  readonly pdf: PDFKit.PDFDocument;

  constructor(size: 'A4' | 'A6', title: string, language: Language) {
    this.pdf = new PdfDocument({size, margin: 0, bufferPages: true, lang: language, info: {Title: title}});
    for (const [name, font] of Object.entries(FONTS)) this.pdf.registerFont(name, font as unknown as Buffer);
  }

  get width(): number {
    return this.pdf.page.width;
  }

  /** Shrinks the text until it fits its box. Only the smallest type breaks a word. */
  write(text: string, box: Box, lettering: Lettering): void {
    const {size, bold, align = 'left', middle} = lettering;
    const fits = (line: Letter[]): boolean => this.widthOf(line, lettering) <= box.width;

    const isSmallest = size <= SMALLEST_TYPE;
    const lines = linesOf(lettersOf(text, bold ? 'bold' : 'regular'), fits, isSmallest);
    const spare = box.height - lines.length * size * LINE_HEIGHT;
    if ((spare < 0 || !lines.every(fits)) && !isSmallest) {
      return this.write(text, box, {...lettering, size: size - 0.5});
    }

    for (const [index, line] of lines.entries()) {
      const x = box.x + (align === 'center' ? (box.width - this.widthOf(line, lettering)) / 2 : 0);
      this.writeLine(line, x, box.y + (middle ? spare / 2 : 0) + index * LINE_HEIGHT * size, lettering);
    }
  }

  /** The text's lines at its full size. Only a word that is longer than a line is broken. */
  wrap(text: string, width: number, lettering: Lettering): Letter[][] {
    const fits = (line: Letter[]): boolean => this.widthOf(line, lettering) <= width;
    return text.split('\n').flatMap(paragraph => {
      const letters = lettersOf(paragraph.replaceAll('\t', ' '), lettering.bold ? 'bold' : 'regular');
      const lines = linesOf(letters, fits, false).flatMap(line => (fits(line) ? [line] : linesOf(line, fits, true)));
      return lines.length > 0 ? lines : [[]];
    });
  }

  writeLine(line: Letter[], left: number, top: number, lettering: Lettering): void {
    const {size, color = INK.text} = lettering;
    let x = left;
    this.pdf.fillColor(color);
    for (const run of runsOf(line)) {
      this.pdf.font(run.face, size).text(run.text, x, top + ASCENT * size, textOptions(lettering));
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

  private widthOf(line: Letter[], lettering: Lettering): number {
    return runsOf(line).reduce((sum, run) => sum + this.widthOfRun(run, lettering), 0);
  }
}
