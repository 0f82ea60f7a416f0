import {useState, type ReactElement} from 'react';
import {useTranslations, useStaffWords, useWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {copyText, printDocument} from '#common/platform/files';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {toastIfFailed} from '#common/toastIfFailed';
import {useConfirmLeave} from '../shared/useConfirmLeave';

/** The codes are shown only once, so leaving by any way but "I have saved them" asks first. */
export function mayLeaveCodes(): Promise<boolean> {
  const t = useTranslations.getState().staff;
  return confirm({
    title: t('security.recovery.leaveQuestion'),
    body: t('security.recovery.leaveHint'),
    confirmLabel: t('security.recovery.leave'),
    cancelLabel: t('security.recovery.stay'),
    destructive: true,
  });
}

export function RecoveryCodes({codes, onDone}: {codes: string[]; onDone: () => void}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const [copied, setCopied] = useState(false);
  useConfirmLeave(true, mayLeaveCodes);
  const title = t('security.recovery.title');
  return (
    <>
      <Notice tone="warning" icon="key" title={title} text={t('security.recovery.hint')} />
      <Card>
        <Text center selectable variant="label" testID="recovery-codes">
          {codes.join('\n')}
        </Text>
      </Card>
      <Row wrap>
        <Button
          variant="secondary"
          icon={copied ? 'check' : 'copy'}
          label={words(copied ? 'common.copied' : 'common.copy')}
          onPress={() => void toastIfFailed(copyText(codes.join('\n'))).then(setCopied)}
        />
        <Button
          variant="secondary"
          icon="printer"
          label={words('common.print')}
          onPress={() =>
            void toastIfFailed(printDocument({title, sections: [{heading: words('common.appName'), lines: codes}]}))
          }
        />
      </Row>
      <Button label={t('security.recovery.saved')} onPress={onDone} />
    </>
  );
}
