import {useState, type ReactElement} from 'react';
import {brandingRoutes} from '#common/contract/branding';
import type {PracticeSettings} from '#common/contract/practices';
import {useStaff} from '#common/data/practice';
import {act, useAction} from '#common/data/useAction';
import {LIMITS} from '#common/domain/limits';
import {useStaffWords, useWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {pickPicture} from '#common/platform/camera/picker';
import {FieldError} from '#components/fields/Field';
import {PracticeMark} from '#components/patient/PracticeHeader';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {OnlineButton} from '#screens/OnlineButton';
import {CropDialog} from './CropDialog';

/** The logo that was there when the person began to choose another. */
type Shown = Partial<Pick<PracticeSettings, 'logoUrl'>>;

export function LogoSection(): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {name, logoUrl} = useStaff().practice;
  const setLogo = useAction('staff', brandingRoutes.setLogo, {inline: true});
  const [uncropped, setUncropped] = useState<{file: Blob; shown: Shown}>();
  const [error, setError] = useState<string>();

  async function upload(body: Blob, shown: Shown, crop?: string): Promise<void> {
    setUncropped(undefined);
    const outcome = await setLogo.run({query: {crop}, body, shown});
    const current = !outcome.ok && outcome.problem.current;
    if (!current) return setError(outcome.ok ? undefined : outcome.errorText);
    const question = {
      title: t('meanwhile.logo.title'),
      body: t('meanwhile.logo.body'),
      confirmLabel: t('meanwhile.keep.mine'),
      cancelLabel: t('meanwhile.keep.theirs'),
    };
    if (await confirm(question)) await upload(body, current, crop);
  }

  async function choose(): Promise<void> {
    setError(undefined);
    const picked = await pickPicture(t('branding.crop')).catch(() => setError(words('problems.unknown')));
    if (!picked) return;
    if (picked.file.size > LIMITS.logoBytes) setError(t('branding.tooLarge'));
    else if (picked.isCropped || picked.file.type.includes('svg')) await upload(picked.file, {logoUrl});
    else setUncropped({file: picked.file, shown: {logoUrl}});
  }

  async function remove(): Promise<void> {
    const question = {title: t('branding.removeTitle'), confirmLabel: words('common.remove'), destructive: true};
    if (await confirm(question)) await act('staff', brandingRoutes.removeLogo, {shown: {logoUrl}});
  }

  return (
    <Section title={t('branding.logo')} hint={t('branding.logoHint')}>
      <Card gap="m">
        <Row wrap gap="l">
          <PracticeMark name={name} logoUri={logoUrl} />
          <OnlineButton
            variant="secondary"
            icon="upload"
            label={t('branding.choose')}
            busy={setLogo.busy}
            busyLabel={t('branding.uploading')}
            onPress={choose}
          />
          {logoUrl ? <Button variant="quietDanger" label={t('branding.remove')} onPress={remove} /> : null}
        </Row>
        {error ? <FieldError text={error} /> : null}
      </Card>
      {uncropped && (
        <CropDialog
          file={uncropped.file}
          onDone={crop => void upload(uncropped.file, uncropped.shown, crop)}
          onClose={() => setUncropped(undefined)}
        />
      )}
    </Section>
  );
}
