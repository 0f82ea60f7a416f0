import type {Language} from '#common/domain/languages';
import {pathOf, SIGNATURE_BOX, type Stroke} from '#common/domain/requests/signature';
import {sideBySide} from '../paper/lines';
import {INK, lineHeightOf, Paper, type Lettering} from '../paper/paper';

/** A question with its answer, a text without one, or a drawn signature. */
export interface Block {
  label?: string;
  text?: string;
  strokes?: Stroke[];
}

export interface RecordDocument {
  language: Language;
  practiceName: string;
  title: string;
  /** At the foot of each page, so that a loose sheet finds its file again. */
  footer: string[];
  blocks: Block[];
  /** JPEGs, a page each. */
  photos: {caption: string; bytes: Buffer}[];
  /** Their pages follow as they are. */
  pdfs: Buffer[];
}

const MARGIN = 56;
const LEADING = 1.35;
const SIGNATURE_SCALE = 0.4;
const LABEL: Lettering = {size: 9.5, color: INK.quiet};
const BODY: Lettering = {size: 11};

/** Fills A4 pages from the top. */
class Pages extends Paper {
  readonly textWidth = this.width - 2 * MARGIN;
  private readonly bottom = this.pdf.page.height - MARGIN - 10;
  private y = MARGIN;

  paragraph(text: string, lettering: Lettering): void {
    for (const line of this.wrap(text, this.textWidth, lettering)) {
      const height = lettering.size * Math.max(LEADING, lineHeightOf(line.letters));
      this.makeRoom(height);
      this.writeLine(line, {x: MARGIN, y: this.y, width: this.textWidth}, lettering);
      this.y += height;
    }
  }

  divider(): void {
    this.rule(MARGIN, this.y + 8, this.textWidth);
    this.y += 20;
  }

  block({label, text, strokes}: Block): void {
    const signatureHeight = strokes ? SIGNATURE_BOX.height * SIGNATURE_SCALE : 0;
    // A question stays on the page on which its answer begins.
    const labelLines = label ? this.wrap(label, this.textWidth, LABEL).length : 0;
    this.makeRoom(labelLines * LABEL.size * LEADING + signatureHeight + 24);
    if (label) this.paragraph(label, LABEL);
    if (strokes) {
      this.pdf.save().translate(MARGIN, this.y).scale(SIGNATURE_SCALE).path(pathOf(strokes));
      this.pdf.lineWidth(3).lineCap('round').lineJoin('round').stroke(INK.black).restore();
      this.rule(MARGIN, this.y + signatureHeight, SIGNATURE_BOX.width * SIGNATURE_SCALE);
      this.y += signatureHeight + 4;
    }
    if (text) this.paragraph(text, strokes ? LABEL : BODY);
    this.y += 10;
  }

  photo(caption: string, bytes: Buffer): void {
    this.makeRoom(Infinity);
    this.paragraph(caption, LABEL);
    this.pdf.image(bytes, MARGIN, this.y + 8, {fit: [this.textWidth, this.bottom - this.y - 8], align: 'center'});
  }

  footers(parts: string[]): void {
    const {count} = this.pdf.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      this.pdf.switchToPage(page);
      const box = {x: MARGIN, y: this.bottom + 20, width: this.textWidth, height: 24};
      this.write(sideBySide([...parts, `${page + 1}/${count}`]), box, {...LABEL, size: 8.5});
    }
  }

  private makeRoom(height: number): void {
    if (this.y + height <= this.bottom) return;
    this.pdf.addPage();
    this.y = MARGIN;
  }
}

export async function drawRecord(record: RecordDocument): Promise<Buffer> {
  const pages = new Pages('A4', record.title, record.language);
  pages.paragraph(record.practiceName, LABEL);
  pages.paragraph(record.title, {size: 18, bold: true});
  pages.divider();
  for (const block of record.blocks) pages.block(block);
  for (const {caption, bytes} of record.photos) pages.photo(caption, bytes);
  pages.footers(record.footer);
  const own = await pages.finish();
  return record.pdfs.length > 0 ? (await import('./pdfPages')).joinPdfs(own, record.pdfs) : own;
}
