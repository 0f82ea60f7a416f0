import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStaff} from '#common/data/practice';
import {useStaffWords} from '#common/i18n';
import type {SettingsScreenProps} from '#common/routes';
import {makeStyles} from '#common/theme';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {useSettingsGroups} from '../shared/places';
import {StaffScreen} from '../shared/StaffScreen';

export default function SettingsHome({navigation}: SettingsScreenProps<'SettingsHome'>): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const {practice} = useStaff();
  const groups = useSettingsGroups();
  return (
    <StaffScreen
      mode="wide"
      title={t('shell.tabs.Settings')}
      subtitle={t('shell.practiceAndCode', {name: practice.name, code: practice.code})}
    >
      <Row wrap gap="xl" align="flex-start">
        {groups.map(({title, topics}) => (
          <View key={title} style={styles.group}>
            <Section title={title}>
              <List label={title}>
                {topics.map(([name, icon]) => (
                  <ListRow
                    key={name}
                    icon={icon}
                    title={t(`shell.pages.${name}`)}
                    detail={t(`shell.pageHints.${name}`)}
                    onPress={() => navigation.navigate(name)}
                  />
                ))}
              </List>
            </Section>
          </View>
        ))}
      </Row>
    </StaffScreen>
  );
}

const useStyles = makeStyles(() => ({group: {flexGrow: 1, flexShrink: 1, flexBasis: 300}}));
