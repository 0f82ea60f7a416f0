import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {mayDiscard, useAskBeforeClosing} from '#common/discard';

/** Asks before a page with unsaved changes is left. */
export function useConfirmLeave(unsaved: boolean, mayLeave = (): Promise<boolean> => mayDiscard(true)): void {
  const navigation = useNavigation();
  useAskBeforeClosing(unsaved);
  usePreventRemove(unsaved, ({data}) => void mayLeave().then(may => may && navigation.dispatch(data.action)));
}
