import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {mayDiscard} from '#common/discard';
import {askBeforeClosing} from '#common/platform/page/closing';

/** Asks before a page with unsaved changes is left. */
export function useConfirmLeave(unsaved: boolean, mayLeave = (): Promise<boolean> => mayDiscard(true)): void {
  const navigation = useNavigation();
  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);
  usePreventRemove(unsaved, ({data}) => void mayLeave().then(may => may && navigation.dispatch(data.action)));
}
