import {useEffect, useState, type ReactElement} from 'react';
import {Image} from 'react-native';
import {callWhileCurrent} from '#common/client/callWhileCurrent';
import type {Attachment} from '#common/contract/attachments';
import {requestFileRoutes} from '#common/contract/files';
import {useAction} from '#common/data/useAction';
import {useStaffWords, useWords} from '#common/i18n';
import {printPdf} from '#common/platform/files';
import {jpegUri} from '#common/platform/files/base64';
import {makeStyles} from '#common/theme';
import {Button} from '#components/ui/Button';
import {Icon} from '#components/ui/Icon';
import {Row} from '#components/ui/Row';
import {Touchable} from '#components/ui/Touchable';
import {toastIfFailed} from '#common/toastIfFailed';

interface FileProps {
  requestId: string;
  file: Attachment;
}

/** It is held in memory only, and for as long as it is shown. A press enlarges it in place, beside what was asked. */
function Photo({requestId: id, file: {id: fileId}, name}: FileProps & {name: string}): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const [photo, setPhoto] = useState<{uri: string; aspectRatio: number} | 'failed'>();
  const [isLarge, setIsLarge] = useState(false);

  useEffect(() => {
    if (photo) return;
    async function load(): Promise<void> {
      const uri = jpegUri(
        (await callWhileCurrent('staff', requestFileRoutes.attachment, {params: {id, fileId}}, {})).answer,
      );
      Image.getSize(
        uri,
        (width, height) => setPhoto({uri, aspectRatio: width / height}),
        () => setPhoto('failed'),
      );
    }
    load().catch(() => setPhoto('failed'));
  }, [photo, id, fileId]);

  if (photo === 'failed') {
    return (
      <Button
        variant="secondary"
        icon="refresh-cw"
        label={`${name}: ${t('requestFiles.retry')}`}
        onPress={() => setPhoto(undefined)}
      />
    );
  }
  return (
    <Touchable
      aria-label={t('requestFiles.enlarge', {name})}
      aria-expanded={isLarge}
      aria-busy={!photo}
      onPress={() => setIsLarge(!isLarge)}
      style={[styles.frame, isLarge && photo ? {width: '100%', aspectRatio: photo.aspectRatio} : styles.small]}
    >
      {photo ? (
        <Image aria-hidden source={{uri: photo.uri}} resizeMode="contain" style={styles.photo} />
      ) : (
        <Icon name="loader" color="quiet" />
      )}
    </Touchable>
  );
}

function AttachedPdf({requestId: id, file}: FileProps): ReactElement {
  const t = useStaffWords();
  const download = useAction('staff', requestFileRoutes.attachment);
  async function open(): Promise<void> {
    const pdf = await download.run({params: {id, fileId: file.id}});
    if (pdf.ok) await toastIfFailed(printPdf({name: 'attachment.pdf', bytes: pdf.answer}));
  }
  return (
    <Button
      variant="secondary"
      icon="file-text"
      label={t('requestFiles.openPdf', {count: file.pages})}
      busy={download.busy}
      onPress={open}
    />
  );
}

interface Props {
  request: {id: string; attachments: Attachment[]};
  /** Shows only some of its files. */
  only?: (id: string) => boolean;
}

/** The photos and the PDF that a patient added to a request or form. */
export function RequestFiles({request: {id, attachments}, only = () => true}: Props): ReactElement | null {
  const t = useStaffWords();
  const words = useWords();
  const shown = attachments.filter(file => only(file.id));
  if (shown.length === 0) return null;
  const photos = attachments.filter(({kind}) => kind === 'photo');
  return (
    <Row wrap align="flex-start" role="group" aria-label={t('requestFiles.title')}>
      {shown.map(file =>
        file.kind === 'pdf' ? (
          <AttachedPdf key={id + file.id} requestId={id} file={file} />
        ) : (
          <Photo
            key={id + file.id}
            requestId={id}
            file={file}
            name={words('files.photoName', {number: photos.indexOf(file) + 1})}
          />
        ),
      )}
    </Row>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
  },
  small: {width: 144, height: 144},
  photo: {width: '100%', height: '100%', borderRadius: radius.control},
}));
