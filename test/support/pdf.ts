import {PDFiumLibrary} from '@hyzyla/pdfium';
import jsQR from 'jsqr';

/** Reads a PDF with Chrome's own engine, and scans its first page as a camera would. */
export async function readPdf(bytes: Buffer) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(bytes);
  try {
    const {originalWidth, originalHeight} = document.getPage(0).getOriginalSize();
    const text = document.getPage(0).getText().replace(/\s+/g, ' ');
    const {data, width, height} = await document.getPage(0).render({scale: 1000 / originalHeight, render: 'bitmap'});
    return {
      pages: document.getPageCount(),
      millimetres: [originalWidth, originalHeight].map(points => Math.round((points / 72) * 25.4)),
      text,
      textOfPages: [...document.pages()].map(page => page.getText().replace(/\s+/g, ' ')),
      /** Text is dark slate, so this is ink such as a signature's. */
      blackPixels: data.filter((shade, index) => index % 4 === 1 && shade < 30).length,
      link: jsQR(new Uint8ClampedArray(data), width, height)?.data,
    };
  } finally {
    document.destroy();
    library.destroy();
  }
}
