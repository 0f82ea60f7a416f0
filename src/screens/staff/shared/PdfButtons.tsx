import type {ReactElement} from 'react';
import {requestFileRoutes} from '#common/contract/files';
import {useAction} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useStaffWords, useWords} from '#common/i18n';
import {printPdf, saveFile} from '#common/platform/files';
import {Button} from '#components/ui/Button';
import {toastIfFailed} from '#common/toastIfFailed';
import {ToRecord} from './gdt/ToRecord';

interface Props {
  request: {id: string; patientName: string; createdAt: string};
  small?: boolean;
}

/** A request or form as one PDF for the medical record. */
export function PdfButtons({request: {id, patientName, createdAt}, small}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {dayOf} = useTimes();
  const saving = useAction('staff', requestFileRoutes.pdf);
  const printing = useAction('staff', requestFileRoutes.pdf);

  async function handTo(deliver: typeof saveFile, action: typeof saving): Promise<void> {
    const pdf = await action.run({params: {id}, query: {}});
    const name = `${dayOf(createdAt)} ${patientName}.pdf`;
    if (pdf.ok) await toastIfFailed(deliver({name, type: 'application/pdf', bytes: pdf.answer}));
  }

  const look = {small, variant: 'secondary'} as const;
  return (
    <>
      <ToRecord kind="request" {...{id, small}} />
      <Button
        {...look}
        icon="download"
        label={t('requestFiles.savePdf')}
        busy={saving.busy}
        onPress={() => handTo(saveFile, saving)}
      />
      <Button
        {...look}
        icon="printer"
        label={words('common.print')}
        busy={printing.busy}
        onPress={() => handTo(printPdf, printing)}
      />
    </>
  );
}
