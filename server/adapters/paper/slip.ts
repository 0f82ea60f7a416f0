import type {Language} from '#common/domain/languages';
import {sideBySide} from './lines';
import {INK, Paper, type Box} from './paper';

export interface Slip {
  practiceName: string;
  patientName: string;
  /** A ticket's number or an appointment's time, and the line above it. */
  large: string;
  heading: string;
  details: string[];
  /** Null for a ticket that is already on a phone. */
  link: string | null;
  /** What scanning the link's code does. */
  linkText: string;
  language: Language;
}

const MARGIN = 20;
const QR_SIDE = 112;

/** Black on white and in large type: for label printers, and for eyes without their glasses. */
export function drawSlip(slip: Slip): Promise<Buffer> {
  const {practiceName, patientName, large, heading, details, link, linkText, language} = slip;
  const paper = new Paper('A6', `${heading} ${large}`, language);
  const width = paper.width - 2 * MARGIN;
  const across = (y: number, height: number): Box => ({x: MARGIN, y, width, height});
  const centred = {color: INK.black, align: 'center', middle: true} as const;

  paper.write(practiceName, across(16, 36), {...centred, size: 15, bold: true});
  paper.rule(MARGIN, 58, width);
  paper.write(heading, across(68, 25), {...centred, size: 20});
  paper.write(large, across(86, 114), {...centred, size: 94, bold: true});
  paper.write(patientName, across(196, 40), {...centred, size: 20, bold: true});
  paper.write(sideBySide(details), across(236, 22), {...centred, size: 15});
  if (link) {
    paper.rule(MARGIN, 268, width);
    const code = paper.inReadingOrder({x: MARGIN, y: 286, width: QR_SIDE, height: QR_SIDE});
    paper.qrCode(link, code.x, code.y, QR_SIDE);
    const beside = {x: MARGIN + QR_SIDE + 16, y: 284, width: width - QR_SIDE - 16, height: QR_SIDE + 4};
    paper.write(linkText, paper.inReadingOrder(beside), {color: INK.black, size: 15, middle: true});
  }
  return paper.finish();
}
