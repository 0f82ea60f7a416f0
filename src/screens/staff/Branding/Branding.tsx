import {useState, type ReactElement} from 'react';
import {practiceRoutes} from '#common/contract/practices';
import {useStaff} from '#common/data/practice';
import {useEditor} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {readColor} from '#common/domain/input/typed';
import {useStaffWords, useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import type {SettingsScreenProps} from '#common/routes';
import type {Scheme} from '#common/theme';
import {Segmented} from '#components/fields/Segmented';
import {TextField} from '#components/fields/TextField';
import {EditorNotices} from '#components/forms/EditorNotices';
import {PatientPreview} from '#components/patient/PatientPreview';
import {PracticeHeader} from '#components/patient/PracticeHeader';
import {WaitHero} from '#components/patient/WaitHero';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Stack} from '#components/ui/Stack';
import {webProps} from '#components/ui/webProps';
import {StaffScreen} from '../shared/StaffScreen';
import {useConfirmLeave} from '../shared/useConfirmLeave';
import {LogoSection} from './LogoSection';
import {Swatches} from './Swatches';

const SCHEMES = ['light', 'dark'] as const;

function Sample(): ReactElement {
  const words = useWords();
  const {name, logoUrl, address, city, phone} = useStaff().practice;
  return (
    <>
      <PracticeHeader name={name} logoUri={logoUrl} detail={[address ?? city, phone].filter(Boolean).join('\n')} />
      <WaitHero number="A07" ahead={3} etaMinutes={36} waitMinutes={36} />
      <Stack aria-hidden pointerEvents="none" {...webProps({inert: true})}>
        <Button label={words('home.join')} onPress={() => {}} />
      </Stack>
    </>
  );
}

export default function Branding({navigation}: SettingsScreenProps<'Branding'>): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {practice} = useStaff();
  const {address, phone} = practice;
  const change = useAction('staff', practiceRoutes.change, {inline: true});
  const editor = useEditor({
    record: practice,
    schema: practiceRoutes.change.body,
    valuesOf: ({primaryColor}) => ({primaryColor}),
    fields: {primaryColor: {label: t('branding.colorCode')}},
    change: change.run,
    actions: [change],
  });
  const color = readColor(editor.values.primaryColor).value;
  const [scheme, setScheme] = useState<Scheme>('light');
  useConfirmLeave(color !== practice.primaryColor && editor.changed);

  async function save(): Promise<void> {
    if (await editor.save()) toast(words('common.saved'));
  }

  const schemes = SCHEMES.map(value => ({value, label: t(`branding.${value}`)}));
  return (
    <StaffScreen mode="wide" title={t('shell.pages.Branding')}>
      <PatientPreview
        title={t('branding.preview')}
        brandColor={color}
        scheme={scheme}
        action={
          <Segmented hideLabel label={t('branding.scheme')} options={schemes} value={scheme} onChange={setScheme} />
        }
        preview={<Sample />}
      >
        <LogoSection />
        <Section title={t('branding.color')} hint={t('branding.colorHint')}>
          <EditorNotices editor={editor} />
          <Card gap="l">
            <Swatches value={color} onChange={chosen => editor.set({primaryColor: chosen})} />
            <TextField
              {...editor.text('primaryColor')}
              label={t('branding.colorCode')}
              keypad="code"
              width={160}
              onSubmitEditing={save}
            />
            <Row wrap>
              <Button
                {...editor.saveButton}
                label={t('branding.saveColor')}
                busyLabel={words('common.saving')}
                onPress={save}
              />
            </Row>
          </Card>
        </Section>
        <List>
          <ListRow
            icon="map-pin"
            title={t('branding.details')}
            detail={[address?.replace(/\n/g, ', '), phone].filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('Practice')}
          />
        </List>
      </PatientPreview>
    </StaffScreen>
  );
}
