import {useState, type ReactElement} from 'react';
import {brandingRoutes} from '../../../common/contract/branding';
import {useStaff} from '../../../common/data/practice';
import {act, useAction} from '../../../common/data/useAction';
import {useOffline} from '../../../common/data/useOffline';
import {LIMITS} from '../../../common/domain/limits';
import {useStaffWords, useWords} from '../../../common/i18n';
import {confirm} from '../../../common/overlays';
import {pickPicture} from '../../../common/platform/picker';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FieldError} from '../../../components/fields/Field';
import {PracticeMark} from '../../../components/patient/PracticeHeader';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {CropDialog} from './CropDialog';

export function LogoSection(): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const offline = useOffline();
  const {name, logoUrl} = useStaff().practice;
  const setLogo = useAction('staff', brandingRoutes.setLogo, {inline: true});
  const [uncropped, setUncropped] = useState<Blob>();
  const [error, setError] = useState<string>();

  async function upload(body: Blob, crop?: string): Promise<void> {
    setUncropped(undefined);
    const outcome = await setLogo.run({query: {crop}, body});
    setError(outcome.ok ? undefined : outcome.errorText);
  }

  async function choose(): Promise<void> {
    setError(undefined);
    const picked = await pickPicture(t('branding.crop')).catch(() => setError(words('problems.unknown')));
    if (!picked) return;
    if (picked.file.size > LIMITS.logoBytes) setError(t('branding.tooLarge'));
    else if (picked.isCropped || picked.file.type.includes('svg')) await upload(picked.file);
    else setUncropped(picked.file);
  }

  async function remove(): Promise<void> {
    const question = {title: t('branding.removeTitle'), confirmLabel: words('common.remove'), destructive: true};
    if (await confirm(question)) await act('staff', brandingRoutes.removeLogo, {});
  }

  return (
    <Section title={t('branding.logo')} hint={t('branding.logoHint')}>
      <Card gap="m">
        <Row wrap gap="l">
          <PracticeMark name={name} logoUri={logoUrl} />
          <Button
            variant="secondary"
            icon="upload"
            label={t('branding.choose')}
            busy={setLogo.busy}
            busyLabel={t('branding.uploading')}
            disabledReason={offline?.reason}
            onPress={() => void choose()}
          />
          {logoUrl ? <Button variant="quietDanger" label={t('branding.remove')} onPress={() => void remove()} /> : null}
        </Row>
        {error ? <FieldError text={error} /> : null}
      </Card>
      {uncropped && (
        <CropDialog
          file={uncropped}
          onDone={crop => void upload(uncropped, crop)}
          onClose={() => setUncropped(undefined)}
        />
      )}
    </Section>
  );
}
