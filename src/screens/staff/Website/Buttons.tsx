import type {ReactElement} from 'react';
import {Text as NativeText, View} from 'react-native';
import type {StaffLanguage} from '#common/domain/languages';
import {
  BUTTON_TEXT_COLOR,
  buttonHtml,
  WEBSITE_LABELS,
  WEBSITE_PATHS,
  websiteColor,
} from '#common/domain/practice/website';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Card} from '#components/ui/Card';
import {Section} from '#components/ui/Section';
import {Snippet} from './Snippet';

export interface WebsiteProps {
  practice: {code: string; link: string; primaryColor: string};
  /** Of the website, which need not be that of the desk. */
  language: StaffLanguage;
}

export function Buttons({practice: {link, primaryColor}, language}: WebsiteProps): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  return (
    <Section title={t('website.buttons')} hint={t('website.buttonsHint')}>
      {Object.entries(WEBSITE_PATHS).map(([name, path]) => {
        const [label, address] = [WEBSITE_LABELS[name as keyof typeof WEBSITE_PATHS][language], `${link}/${path}`];
        return (
          <Card key={name}>
            <Snippet {...{label, address}} html={buttonHtml(address, label, primaryColor)}>
              <View style={[styles.button, {backgroundColor: websiteColor(primaryColor)}]}>
                <NativeText style={styles.label}>{label}</NativeText>
              </View>
            </Snippet>
          </Card>
        );
      })}
    </Section>
  );
}

/** As `buttonHtml` draws it, so the same in dark mode. */
const useStyles = makeStyles(() => ({
  button: {paddingVertical: 14, paddingHorizontal: 20, borderRadius: 8, flexShrink: 1},
  label: {color: BUTTON_TEXT_COLOR, fontWeight: '600', fontSize: 16},
}));
