import {useEffect, useId, type ReactElement} from 'react';
import {create} from 'zustand';
import {useWords} from '#common/i18n';
import {useOverlays} from '#common/overlays';
import {Button} from '#components/ui/Button';
import {Text} from '#components/ui/Text';
import {Sheet} from './Sheet';
import {Toast} from './Toast';

const useNestedHosts = create<{ids: string[]}>(() => ({ids: []}));

function Question(): ReactElement | null {
  const t = useWords();
  const question = useOverlays(state => state.question);
  if (!question) return null;
  const {title, body, confirmLabel, cancelLabel = t('common.cancel'), destructive, alternative, answer} = question;
  const actions = (
    <>
      <Button variant={destructive ? 'danger' : 'primary'} label={confirmLabel} onPress={() => answer(true)} />
      {alternative && (
        <Button
          variant="secondary"
          label={alternative.label}
          onPress={() => {
            answer(false);
            alternative.onPress();
          }}
        />
      )}
      <Button variant="secondary" label={cancelLabel} onPress={() => answer(false)} />
    </>
  );
  return (
    <Sheet title={title} onClose={() => answer(false)} closesOutside actions={actions}>
      {body ? <Text>{body}</Text> : null}
      {question.more}
    </Sheet>
  );
}

/**
 * Shows what `confirm` and `toast` raise. One sits at the app's root. A `nested` one takes over while it is
 * mounted, so that they appear in its theme, or above its dialog.
 */
export function Overlays({nested}: {nested?: boolean}): ReactElement | null {
  const id = useId();
  const inCharge = useNestedHosts(({ids}) => (nested ? ids.at(-1) === id : ids.length === 0));
  useEffect(() => {
    if (!nested) return;
    useNestedHosts.setState(({ids}) => ({ids: [...ids, id]}));
    return () => useNestedHosts.setState(({ids}) => ({ids: ids.filter(other => other !== id)}));
  }, [nested, id]);
  if (!inCharge) return null;
  return (
    <>
      <Toast />
      <Question />
    </>
  );
}
