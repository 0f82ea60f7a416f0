import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {accountRoutes} from '#common/contract/accounts';
import {useStaff} from '#common/data/practice';
import {switchPractice} from '#common/data/staff/account';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {Menu} from '#components/overlays/Menu';
import {Text} from '#components/ui/Text';

/** Names the practice that the board shows. For someone who has several, it switches too. */
export function OpenPractice(): ReactElement {
  const t = useStaffWords();
  const {practice} = useStaff();
  const practices = useView('staff', accountRoutes.me, {}).data?.practices ?? [];
  if (practices.length < 2)
    return (
      <Text color="quiet" variant="small" numberOfLines={1} style={styles.name}>
        {practice.name}
      </Text>
    );
  return (
    <Menu
      small
      oneLine
      icon="chevron-down"
      label={t('account.practices.menu')}
      text={practice.name}
      items={practices.map(({id, name}) => ({
        label: name,
        checked: id === practice.id,
        onPress: () => void (id !== practice.id && switchPractice(id)),
      }))}
    />
  );
}

const styles = StyleSheet.create({name: {flexShrink: 1}});
