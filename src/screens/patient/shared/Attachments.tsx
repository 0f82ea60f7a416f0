import {useEffect, useRef, useState, type ReactElement, type Ref} from 'react';
import {ApiProblem} from '#common/client/ApiProblem';
import {addFile, loadFile, useDeviceFiles, withdrawFile} from '#common/data/patient/deviceFiles';
import {newFileId} from '#common/data/patient/fileIds';
import {usePractice} from '#common/data/practice';
import {problemText} from '#common/data/problemText';
import type {Focusable} from '#common/data/useFields';
import {FILE_LIMITS} from '#common/domain/requests/attachments';
import {useWords} from '#common/i18n';
import {hasCamera, pickFiles} from '#common/platform/camera/attachments';
import {PickRefusal} from '#common/platform/camera/pickRefusal';
import type {FileSource} from '#common/platform/types';
import {FilePicker} from '#components/attachments/FilePicker';

interface Props {
  label?: string;
  required?: boolean;
  /** The files' ids. */
  value: string[] | undefined;
  onChange: (ids: string[]) => void;
  /** Those of the form's other questions, which count towards the same limits. */
  others?: string[];
  error?: string;
  ref?: Ref<Focusable>;
}

/** Photos or a PDF for a request or form. Each is uploaded at once, so that a refusal comes before Send. */
export function Attachments({label, required, value = [], onChange, others = [], error, ref}: Props): ReactElement {
  const t = useWords();
  const {code} = usePractice();
  const files = useDeviceFiles();
  const [refusal, setRefusal] = useState<ApiProblem>();
  // Picking and uploading take a while, in which more may be added or removed.
  const latest = useRef({value, others, onChange});
  useEffect(() => void (latest.current = {value, others, onChange}));
  useEffect(() => value.forEach(id => void loadFile(id)));

  const allIds = (): string[] => [...latest.current.value, ...latest.current.others];

  function change(ids: string[]): void {
    latest.current.value = ids;
    latest.current.onChange(ids);
  }

  const drop = (id: string): void => change(latest.current.value.filter(other => other !== id));

  async function pick(source: FileSource): Promise<void> {
    setRefusal(undefined);
    const room = (): number => Math.max(0, FILE_LIMITS.files - allIds().length);
    const picked = await pickFiles(source, room()).catch((failure: unknown) => {
      setRefusal(new ApiProblem(400, {code: failure instanceof PickRefusal ? failure.code : 'unknown'}));
      return [];
    });
    if (picked.length > room()) setRefusal(new ApiProblem(422, {code: 'too_many_files'}));
    for (const read of picked.slice(0, room())) {
      const id = newFileId(code);
      change([...latest.current.value, id]);
      void addFile(id, read, allIds).then(problem => {
        if (!problem) return;
        drop(id);
        setRefusal(problem);
      });
    }
  }

  function remove(id: string): void {
    setRefusal(undefined);
    drop(id);
    withdrawFile(id);
  }

  return (
    <FilePicker
      ref={ref}
      label={label ?? t('files.label')}
      optional={!required}
      error={refusal ? problemText(refusal) : error && value.length === 0 ? t('files.missing') : error}
      files={value.map(id => ({id, state: 'preparing', ...files[id]}))}
      sources={hasCamera() ? ['camera', 'gallery', 'pdf'] : ['gallery', 'pdf']}
      isFull={value.length + others.length >= FILE_LIMITS.files}
      onPick={source => void pick(source)}
      onRemove={remove}
    />
  );
}
