import {PDFArray, PDFDict, PDFDocument, PDFName, PDFStream, type PDFObject, type PDFPage} from '@cantoo/pdf-lib';
import {FILE_LIMITS} from '#common/domain/requests/attachments';
import {UnusableFile} from './unusableFile';

const name = (text: string): PDFName => PDFName.of(text);

/** Scripts, files within the file, and metadata, wherever they stand. */
const UNWANTED = ['AA', 'JS', 'EF', 'AF', 'Metadata', 'PieceInfo'].map(name);
/** Of a page, and of a note or a filled-in field on it, only what is needed to show it stays. */
const PAGE_KEYS = 'Type Parent Resources Contents MediaBox CropBox Rotate UserUnit Group Annots'.split(' ').map(name);
const NOTE_KEYS = 'Type Subtype Rect AP AS F Contents C CA IC BS Border QuadPoints InkList DA'.split(' ').map(name);
const ACTIVE_NOTES = 'Link FileAttachment Sound Movie Screen RichMedia 3D Popup'.split(' ').map(name);

function keepOnly(dict: PDFDict, wanted: PDFName[]): void {
  for (const key of dict.keys()) if (!wanted.includes(key)) dict.delete(key);
}

function dropUnwanted(object: PDFObject): void {
  if (object instanceof PDFStream) dropUnwanted(object.dict);
  if (object instanceof PDFArray) object.asArray().forEach(dropUnwanted);
  if (!(object instanceof PDFDict)) return;
  for (const key of UNWANTED) object.delete(key);
  object.values().forEach(dropUnwanted);
}

function makePassive({node, doc: {context}}: PDFPage): void {
  keepOnly(node, PAGE_KEYS);
  const listed = node.Annots()?.asArray() ?? [];
  const notes = listed
    .map(entry => context.lookup(entry))
    .filter(note => note instanceof PDFDict)
    .filter(note => !ACTIVE_NOTES.includes(note.lookup(name('Subtype')) as PDFName));
  for (const note of notes) {
    keepOnly(note, NOTE_KEYS);
    // Without its form, a field is shown only as a picture of its value.
    if (note.lookup(name('Subtype')) === name('Widget') && note.has(name('AP')))
      note.set(name('Subtype'), name('Stamp'));
  }
  node.set(name('Annots'), context.obj(notes.map(note => context.register(note))));
}

async function open(file: Buffer): Promise<PDFDocument> {
  try {
    // Many letters are encrypted only against changes, with an empty password.
    return await PDFDocument.load(file, {password: '', updateMetadata: false});
  } catch (error) {
    throw /password/i.test((error as Error).message) ? new UnusableFile('pdf_locked') : error;
  }
}

/** Some programs store what was typed into a field, and leave drawing it to the viewer. */
function drawFields(source: PDFDocument): void {
  try {
    if (source.catalog.has(name('AcroForm'))) source.getForm().updateFieldAppearances();
  } catch {
    // A form that cannot be drawn anew keeps the looks that it has.
  }
}

async function appendPages(target: PDFDocument, source: PDFDocument): Promise<void> {
  for (const page of await target.copyPages(source, source.getPageIndices())) target.addPage(page);
}

const bytesOf = async (document: PDFDocument): Promise<Buffer> => Buffer.from(await document.save());

/** A new PDF of the same pages, with nothing in it that runs, links or hides another file. */
export async function cleanPdf(file: Buffer): Promise<{bytes: Buffer; pages: number}> {
  const source = await open(file);
  const pages = source.getPageCount();
  if (pages === 0) throw new UnusableFile('file_unreadable');
  if (pages > FILE_LIMITS.pages) throw new UnusableFile('pdf_too_many_pages');
  drawFields(source);
  source.getPages().forEach(makePassive);
  for (const [, object] of source.context.enumerateIndirectObjects()) dropUnwanted(object);
  const clean = await PDFDocument.create({updateMetadata: false});
  await appendPages(clean, source);
  return {bytes: await bytesOf(clean), pages};
}

export async function joinPdfs(first: Buffer, others: Buffer[]): Promise<Buffer> {
  const joined = await open(first);
  for (const other of others) await appendPages(joined, await open(other));
  return bytesOf(joined);
}
