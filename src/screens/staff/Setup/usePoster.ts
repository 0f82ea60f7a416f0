import {useState} from 'react';
import {printRoutes} from '#common/contract/print';
import {setupRoutes} from '#common/contract/setup';
import {useStaff} from '#common/data/practice';
import {act, useAction} from '#common/data/useAction';
import type {Language} from '#common/domain/languages';
import {useLanguage} from '#common/i18n';
import {printPdf, saveFile} from '#common/platform/files';
import {toastIfFailed} from '#common/toastIfFailed';

export interface Poster {
  language: Language;
  setLanguage: (language: Language) => void;
  busy: boolean;
  print: () => void;
  save: () => void;
}

export function usePoster(): Poster {
  const {code} = useStaff().practice;
  const [language, setLanguage] = useState(useLanguage());
  const {run, busy} = useAction('staff', printRoutes.poster);

  async function handTo(deliver: typeof saveFile): Promise<void> {
    const poster = await run({query: {language}});
    if (!poster.ok) return;
    const file = {name: `poster-${code}.pdf`, type: printRoutes.poster.file, bytes: poster.answer};
    if (await toastIfFailed(deliver(file))) await act('staff', setupRoutes.mark, {body: {mark: 'posterPrinted'}});
  }

  return {language, setLanguage, busy, print: () => void handTo(printPdf), save: () => void handTo(saveFile)};
}
