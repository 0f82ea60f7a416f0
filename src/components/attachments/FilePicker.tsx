import {useImperativeHandle, useRef, type ReactElement, type Ref} from 'react';
import type {View} from 'react-native';
import type {DeviceFile} from '#common/data/patient/deviceFiles';
import type {Focusable} from '#common/data/useFields';
import {FILE_LIMITS} from '#common/domain/requests/attachments';
import {useWords} from '#common/i18n';
import type {FileSource} from '#common/platform/types';
import {Field, type FieldProps} from '#components/fields/Field';
import {Button} from '#components/ui/Button';
import type {IconName} from '#components/ui/Icon';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {FileTile} from './FileTile';

interface Props extends FieldProps {
  files: (DeviceFile & {id: string})[];
  sources: readonly FileSource[];
  isFull?: boolean;
  onPick: (source: FileSource) => void;
  onRemove: (id: string) => void;
  ref?: Ref<Focusable>;
}

const ICONS: Record<FileSource, IconName> = {camera: 'camera', gallery: 'image', pdf: 'file-text'};

export function FilePicker({files, sources, isFull, onPick, onRemove, ref, ...field}: Props): ReactElement {
  const t = useWords();
  const first = useRef<View>(null);
  useImperativeHandle(ref, () => ({focus: () => first.current?.focus()}));
  const photos = files.filter(({kind}) => kind !== 'pdf');
  function remove(id: string): void {
    onRemove(id);
    first.current?.focus();
  }
  return (
    <Field {...field} hint={t('files.limits', FILE_LIMITS)}>
      {described => (
        <Stack gap="s" role="group" {...described}>
          {files.length > 0 && (
            <Stack gap="s" role="list">
              {files.map(file => (
                <FileTile
                  key={file.id}
                  file={file}
                  name={
                    file.kind === 'pdf' ? t('files.pdfName') : t('files.photoName', {number: photos.indexOf(file) + 1})
                  }
                  onRemove={() => remove(file.id)}
                />
              ))}
            </Stack>
          )}
          <Row wrap align="stretch">
            {sources.map((source, index) => (
              <Button
                key={source}
                ref={index === 0 ? first : undefined}
                small
                variant="secondary"
                icon={ICONS[source]}
                label={t(`files.${source}`)}
                disabled={isFull}
                onPress={() => onPick(source)}
                style={{flexGrow: 1}}
              />
            ))}
          </Row>
          {isFull && <Note>{t('files.full')}</Note>}
        </Stack>
      )}
    </Field>
  );
}
