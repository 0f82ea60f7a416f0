import type {ReactElement, ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Icon} from '#components/ui/Icon';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import {webProps} from '#components/ui/webProps';
import {useSettingsGroups, type SettingsTopic} from './shared/places';

const MENU_WIDTH = 232;
const FITS_FROM = 1180;

interface Props {
  /** Undefined on the overview, which lists the pages itself. */
  current?: SettingsTopic;
  onChoose: (topic: SettingsTopic) => void;
  children: ReactNode;
}

/** On a desk, every settings page stays one click away. */
export function SettingsMenu({current, onChoose, children}: Props): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const groups = useSettingsGroups();
  const fits = useWindowDimensions().width >= FITS_FROM;
  return (
    <View style={styles.frame}>
      {fits && current && (
        <ScrollView
          role="navigation"
          aria-label={t('shell.tabs.Settings')}
          style={styles.menu}
          contentContainerStyle={styles.groups}
        >
          {groups.map(({title, topics}) => (
            <Stack key={title} gap="none">
              <Text variant="small" bold color="quiet" style={styles.group}>
                {title}
              </Text>
              {topics.map(([name, icon]) => (
                <Touchable
                  key={name}
                  role="link"
                  onPress={() => onChoose(name)}
                  style={[styles.topic, name === current && styles.current]}
                  accessibilityState={{selected: name === current}}
                  {...webProps({'aria-current': name === current || undefined})}
                >
                  <Icon name={icon} color={name === current ? 'brand' : 'quiet'} />
                  <Text bold={name === current} color={name === current ? 'brand' : 'text'}>
                    {t(`shell.pages.${name}`)}
                  </Text>
                </Touchable>
              ))}
            </Stack>
          ))}
        </ScrollView>
      )}
      <View style={styles.page}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, size, space}) => ({
  frame: {flex: 1, flexDirection: 'row', backgroundColor: colors.ground},
  page: {flex: 1},
  menu: {flexGrow: 0, width: MENU_WIDTH, borderRightWidth: 1, borderColor: colors.hairline, marginRight: space.s},
  groups: {gap: space.l, padding: space.m, paddingTop: space.l},
  group: {paddingHorizontal: space.m, paddingVertical: space.xs},
  topic: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  current: {backgroundColor: colors.card, borderColor: colors.hairline},
}));
