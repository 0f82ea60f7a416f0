// What a practice pastes into its own website.
import type {StaffLanguage} from '../languages';
import {brandShade} from './brandShade';

export const WAIT_PICTURE = {width: 300, heading: 40, line: 50} as const;

export const waitPictureHeight = (queues: number): number => WAIT_PICTURE.heading + queues * WAIT_PICTURE.line + 4;

/** The shade of the app's buttons, which is dark enough for white text. */
export const websiteColor = (primaryColor: string): string => brandShade(primaryColor, 0.48, 0.17);

/** Under the practice's link. */
export const WEBSITE_PATHS = {join: 'join', book: 'book', request: 'requests'} as const;

/** In the website's language, so they are not among the words of the desk's own. */
export const WEBSITE_LABELS = {
  join: {de: 'Online anstellen', en: 'Join the queue', fr: 'Rejoindre la file', it: 'Si metta in coda'},
  book: {de: 'Termin buchen', en: 'Book an appointment', fr: 'Prendre rendez-vous', it: 'Prenoti un appuntamento'},
  request: {de: 'Anfrage senden', en: 'Send a request', fr: 'Envoyer une demande', it: 'Invii una richiesta'},
  wait: {de: 'Aktuelle Wartezeit', en: 'The present wait', fr: 'Attente actuelle', it: 'Attesa attuale'},
} satisfies Record<string, Record<StaffLanguage, string>>;

export const BUTTON_TEXT_COLOR = '#FFFFFF';

export const escapeMarkup = (text: string): string => text.replace(/[<>&"]/g, sign => `&#${sign.charCodeAt(0)};`);

export const buttonHtml = (link: string, label: string, primaryColor: string): string =>
  `<a href="${escapeMarkup(link)}" style="display:inline-block;padding:14px 20px;border-radius:8px;` +
  `background:${websiteColor(primaryColor)};color:${BUTTON_TEXT_COLOR};font-weight:600;text-decoration:none">${escapeMarkup(label)}</a>`;

/** The picture leads to the page that says the same in text. */
export const pictureHtml = (link: string, picture: string, description: string): string =>
  `<a href="${escapeMarkup(link)}"><img src="${escapeMarkup(picture)}" alt="${escapeMarkup(description)}" ` +
  `width="${WAIT_PICTURE.width}" style="max-width:100%" referrerpolicy="no-referrer"></a>`;
