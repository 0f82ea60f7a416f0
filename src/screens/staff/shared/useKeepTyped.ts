import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {mayDiscard} from '#common/discard';
import {askBeforeClosing} from '#common/platform/page/closing';

/** Asks before a page with unsaved changes is left. */
export function useKeepTyped(unsaved: boolean): void {
  const navigation = useNavigation();
  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);
  usePreventRemove(unsaved, ({data}) => {
    void mayDiscard(true).then(discard => discard && navigation.dispatch(data.action));
  });
}
