import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {copyWithToast} from '#common/toastIfFailed';
import {Dialog} from '#components/overlays/Dialog';
import {Button} from '#components/ui/Button';
import {Text} from '#components/ui/Text';

const STEPS = ['copy', 'add', 'paste', 'allow'] as const;

/** A Home Screen page has a storage of its own, so the record has to be carried there by its link. */
export function HomeScreenDialog({link, onClose}: {link: string; onClose: () => void}): ReactElement {
  const t = useWords();
  const copy = <Button icon="copy" label={t('link.share.copy')} onPress={() => void copyWithToast(link)} />;
  return (
    <Dialog title={t('link.iphone.title')} onClose={onClose} actions={copy}>
      <Text color="quiet">{t('link.iphone.why')}</Text>
      {STEPS.map(step => (
        <Text key={step}>{t(`link.iphone.${step}`)}</Text>
      ))}
    </Dialog>
  );
}
