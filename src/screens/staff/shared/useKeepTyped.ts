import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {mayDiscard} from '../../../common/discard';

/** Asks before a page with unsaved changes is left. */
export function useKeepTyped(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({data}) => {
    void mayDiscard(true).then(discard => discard && navigation.dispatch(data.action));
  });
}
