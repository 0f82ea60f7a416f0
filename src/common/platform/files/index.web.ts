import type {FileToSave, PrintableDocument} from '../types';

const FILE_URL_LASTS_MS = 10 * 60_000;

const PAPER_RULES = [
  '@media screen { #paper { display: none } }',
  `@media print {
    html, body { display: block !important; height: auto !important; overflow: visible !important;
      background: none !important; color-scheme: light !important }
    body > :not(#paper) { display: none !important }
    #paper { font: 12pt/1.4 system-ui, sans-serif; color: CanvasText; white-space: pre-wrap; overflow-wrap: anywhere }
    #paper h1 { font-size: 20pt; margin: 0 }
    #paper h2 { font-size: 12pt; margin: 0; break-after: avoid }
    #paper section { margin-top: 12pt }
    #paper p { margin: 0 }
  }`,
];

function urlOf(bytes: ArrayBuffer, type: string): string {
  const url = URL.createObjectURL(new Blob([bytes], {type}));
  setTimeout(() => URL.revokeObjectURL(url), FILE_URL_LASTS_MS);
  return url;
}

export async function saveFile({name, type, bytes}: FileToSave): Promise<void> {
  Object.assign(document.createElement('a'), {href: urlOf(bytes, type), download: name}).click();
}

export const copyText = (text: string): Promise<void> => navigator.clipboard.writeText(text);

/** `append` makes text nodes of strings, so nothing typed becomes markup. */
function element(tag: string, ...content: (Node | string)[]): HTMLElement {
  const made = document.createElement(tag);
  made.append(...content);
  return made;
}

function removePaper(): void {
  document.getElementById('paper')?.remove();
}

export async function printDocument({title, sections}: PrintableDocument): Promise<void> {
  removePaper();
  const paper = element(
    'article',
    element('h1', title),
    ...sections.map(({heading, lines}) =>
      element('section', heading ? element('h2', heading) : '', ...lines.map(line => element('p', line))),
    ),
  );
  paper.id = 'paper';
  document.body.append(paper);
  // The content security policy allows only an empty style element.
  const {sheet} = paper.appendChild(document.createElement('style'));
  for (const rule of PAPER_RULES) sheet?.insertRule(rule);
  window.addEventListener('afterprint', removePaper, {once: true});
  window.print();
}

/** Opens the browser's PDF viewer, which prints; where new tabs are blocked, the file is saved instead. */
export async function printPdf(pdf: Omit<FileToSave, 'type'>): Promise<void> {
  const type = 'application/pdf';
  if (!window.open(urlOf(pdf.bytes, type))) await saveFile({...pdf, type});
}
