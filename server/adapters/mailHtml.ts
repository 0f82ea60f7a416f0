import type {Language} from '#common/domain/languages';
import {escapeMarkup} from '#common/domain/practice/website';

/** Plain text cannot say that it reads from the right. Only a line that is our own `link` becomes one. */
export function rightToLeftHtml(text: string, language: Language, link?: string): string {
  const lines = text.split('\n').map(line => {
    const escaped = escapeMarkup(line);
    return line === link ? `<a href="${escaped}" dir="ltr" style="word-break:break-all">${escaped}</a>` : escaped;
  });
  // Webmail drops the outer elements, so the inner one says it again.
  const reading = `lang="${language}" dir="rtl"`;
  return `<!doctype html><html ${reading}><body><div ${reading} style="text-align:right">${lines.join('<br>')}</div></body></html>`;
}
