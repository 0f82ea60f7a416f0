import {LANGUAGES, type Language} from '#common/domain/languages';
import {brandShade} from '#common/domain/practice/brandShade';
import {COUNTRY_FACTS} from '#common/domain/practice/countries';
import type {PracticeRow} from '#server/db/tables';
import {WORDS} from '#server/words';
import {sideBySide} from './lines';
import {INK, Paper, type Box} from './paper';

export interface Poster {
  practice: Pick<PracticeRow, 'name' | 'code' | 'country' | 'primaryColor'>;
  /** A PNG. */
  logo?: Buffer;
  link: string;
  language: Language;
  /** Otherwise it invites people to book. */
  takesWalkIns: boolean;
}

/** Office printers leave the edge blank, so nothing runs into it. */
const MARGIN = 40;
const LOGO_SIDE = 64;
const WIDEST_LOGO = 200;
const QR_SIDE = 216;

/** At the logo's full height. A PNG's header holds its width and height. */
const logoWidth = (png: Buffer): number =>
  Math.min(WIDEST_LOGO, (LOGO_SIDE * png.readUInt32BE(16)) / png.readUInt32BE(20));

function wordsIn(language: Language, takesWalkIns: boolean): (typeof WORDS)[Language]['paper'] {
  const {paper} = WORDS[language];
  return takesWalkIns ? paper : {...paper, ...paper.byAppointment};
}

export function drawPoster({practice, logo, link, language, takesWalkIns}: Poster): Promise<Buffer> {
  const words = wordsIn(language, takesWalkIns);
  const paper = new Paper('A4', practice.name, language);
  const {pdf} = paper;
  const brand = brandShade(practice.primaryColor, 0.48, 0.17);
  const width = paper.width - 2 * MARGIN;
  const across = (y: number, height: number, inset = 0): Box => ({
    x: MARGIN + inset,
    y,
    width: width - 2 * inset,
    height,
  });

  const indent = logo ? logoWidth(logo) + 16 : 0;
  if (logo) {
    const place = paper.inReadingOrder({x: MARGIN, y: 36, width: logoWidth(logo), height: LOGO_SIDE});
    pdf.image(logo, place.x, place.y, {fit: [place.width, place.height], align: 'center', valign: 'center'});
  }
  paper.write(
    practice.name,
    paper.inReadingOrder({x: MARGIN + indent, y: 36, width: width - indent, height: LOGO_SIDE}),
    {size: 26, bold: true, middle: true, align: logo ? 'start' : 'center'},
  );

  pdf.roundedRect(MARGIN, 116, width, 468, 20).fill(brand);
  const onBrand = {color: INK.white, align: 'center', middle: true} as const;
  paper.write(words.headline, across(140, 48, 24), {...onBrand, size: 36, bold: true});
  paper.write(words.lead, across(190, 26, 24), {...onBrand, size: 18});

  const card = {x: (paper.width - QR_SIDE) / 2 - 28, y: 232, width: QR_SIDE + 56};
  pdf.roundedRect(card.x, card.y, card.width, 308, 16).fill(INK.white);
  paper.qrCode(link, card.x + 28, card.y + 26, QR_SIDE);
  paper.write(words.code, {...card, y: 487, height: 14}, {size: 11, color: INK.quiet, align: 'center'});
  paper.write(practice.code, {...card, y: 500, height: 32}, {size: 26, bold: true, align: 'center', spacing: 4});
  paper.write(link.replace(/^https?:\/\//, ''), across(550, 22, 24), {...onBrand, size: 15});

  words.steps.forEach((step, index) => {
    const column = paper.inReadingOrder({
      x: MARGIN + (index * width) / 3 + 10,
      y: 642,
      width: width / 3 - 20,
      height: 44,
    });
    pdf.circle(column.x + column.width / 2, 620, 15).fill(brand);
    paper.write(String(index + 1), {...column, y: 605, height: 30}, {...onBrand, size: 16, bold: true});
    paper.write(step, column, {size: 15, bold: true, align: 'center'});
  });
  paper.write(`${words.noAccount} ${words.noPhone}`, across(694, 18), {size: 13, align: 'center'});

  paper.rule(MARGIN, 726, width);
  const others = LANGUAGES.filter(other => other !== language).map(other => wordsIn(other, takesWalkIns).inShort);
  [others.slice(0, 3), others.slice(3)].forEach((line, index) =>
    paper.write(sideBySide(line, '  ·  '), across(737 + index * 16, 14), {size: 10, color: INK.quiet, align: 'center'}),
  );
  const emergency = `${words.emergency} ${COUNTRY_FACTS[practice.country].emergency}`;
  paper.write(emergency, across(784, 18), {size: 13, bold: true, align: 'center'});
  return paper.finish();
}
