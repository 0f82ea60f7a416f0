import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useWords} from '../../../common/i18n';
import {confirm} from '../../../common/overlays';

/** Asks before a page with unsaved changes is left. */
export function useKeepTyped(unsaved: boolean): void {
  const t = useWords();
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({data}) => {
    void confirm({
      title: t('common.discard.title'),
      body: t('common.discard.body'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    }).then(discard => discard && navigation.dispatch(data.action));
  });
}
