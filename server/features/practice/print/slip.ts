import type {Language} from '#common/domain/languages';
import {WORDS} from '#server/words';
import {INK, Paper, type Box} from './paper';

export interface Slip {
  practiceName: string;
  patientName: string;
  number: string;
  /** The queue and the time of joining. */
  detail: string;
  /** Null for a ticket that is already on a phone. */
  link: string | null;
  language: Language;
}

const MARGIN = 20;
const QR_SIDE = 112;

/** Black on white and in large type: for label printers, and for eyes without their glasses. */
export function drawSlip({practiceName, patientName, number, detail, link, language}: Slip): Promise<Buffer> {
  const words = WORDS[language].paper;
  const paper = new Paper('A6', `${words.yourNumber} ${number}`, language);
  const width = paper.width - 2 * MARGIN;
  const across = (y: number, height: number): Box => ({x: MARGIN, y, width, height});
  const centred = {color: INK.black, align: 'center', middle: true} as const;

  paper.write(practiceName, across(16, 36), {...centred, size: 15, bold: true});
  paper.rule(MARGIN, 58, width);
  paper.write(words.yourNumber, across(68, 25), {...centred, size: 20});
  paper.write(number, across(86, 114), {...centred, size: 94, bold: true});
  paper.write(patientName, across(196, 40), {...centred, size: 20, bold: true});
  paper.write(detail, across(236, 22), {...centred, size: 15});
  if (link) {
    paper.rule(MARGIN, 268, width);
    paper.qrCode(link, MARGIN, 286, QR_SIDE);
    const beside = {x: MARGIN + QR_SIDE + 16, y: 284, width: width - QR_SIDE - 16, height: QR_SIDE + 4};
    paper.write(words.scanSlip, beside, {color: INK.black, size: 15, middle: true});
  }
  return paper.finish();
}
