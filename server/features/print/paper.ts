import {readFileSync} from 'node:fs';
import {buffer} from 'node:stream/consumers';
import {create, type Font} from 'fontkit';
import PdfDocument from 'pdfkit';
import {encode} from 'uqr';
import type {Language} from '../../../src/common/domain/languages';

/** Parsed once: that takes longer than drawing a page. */
function loadFont(file: string): Font {
  const font = create(readFileSync(file)) as Font;
  // A glyph keeps the letter that it was first asked for by. One first met as part of another would have none.
  for (const letter of font.characterSet) font.glyphForCodePoint(letter);
  return font;
}

/** The PDF's built-in fonts lack Turkish and Cyrillic letters. */
const FONTS = {
  regular: loadFont(require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf')),
  bold: loadFont(require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')),
};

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

/** One page of a PDF. */
export class Paper {
  readonly pdf: PDFKit.PDFDocument;

  constructor(size: 'A4' | 'A6', title: string, language: Language) {
    this.pdf = new PdfDocument({size, margin: 0, lang: language, info: {Title: title}});
    for (const [name, font] of Object.entries(FONTS)) this.pdf.registerFont(name, font as unknown as Buffer);
  }

  get width(): number {
    return this.pdf.page.width;
  }

  /** Shrinks the text until it fits its box with no word broken. */
  write(text: string, box: Box, {size, bold, color = INK.text, align = 'left', middle, spacing}: Lettering): void {
    const {pdf} = this;
    const options = {width: box.width, align, characterSpacing: spacing};
    const fits = (): boolean =>
      pdf.heightOfString(text, options) <= box.height &&
      text.split(/\s|(?<=-)/).every(word => pdf.widthOfString(word, options) <= box.width);
    pdf.font(bold ? 'bold' : 'regular').fontSize(size);
    for (let smaller = size - 0.5; !fits() && smaller >= SMALLEST_TYPE; smaller -= 0.5) pdf.fontSize(smaller);
    const top = box.y + (middle ? (box.height - pdf.heightOfString(text, options)) / 2 : 0);
    pdf.fillColor(color).text(text, box.x, top, {...options, height: box.height + 1});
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
}
