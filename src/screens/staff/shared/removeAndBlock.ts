import {deskRoutes} from '#common/contract/desk';
import {sourceRoutes, type FromSource} from '#common/contract/sources';
import {act, type Outcome} from '#common/data/useAction';
import {useTranslations} from '#common/i18n';
import {confirm, toast, toastWithUndo} from '#common/overlays';

const KINDS = ['tickets', 'bookings', 'chats', 'requests'] as const;

interface Options {
  onRemoved?: () => void;
  /** The board keeps a history of its own. */
  offerUndo?: (text: string, undo: () => Promise<Outcome<unknown>>) => void;
}

/** With every name, so that reception can tell whether a real patient shares the address. */
function describe(from: FromSource): string {
  const t = useTranslations.getState().staff;
  const lines = KINDS.filter(kind => from[kind].length > 0).map(kind => {
    const names = [...new Set(from[kind])].map(name => name || t('chat.nameless')).join(', ');
    return `${t(`source.${kind}`, {count: from[kind].length})}: ${names}`;
  });
  if (from.held > 0) lines.push(t('source.held', {count: from.held}));
  const effect = t(from.byAddress ? 'source.addressBlocked' : 'source.deviceBlocked');
  return `${lines.join('\n') || t('source.nothing')}\n\n${effect}`;
}

/** Asks, and then takes away all that came from the same source as this ticket, booking, chat or request. */
export async function removeAndBlock(id: string, {onRemoved, offerUndo = toastWithUndo}: Options = {}): Promise<void> {
  const t = useTranslations.getState().staff;
  const params = {id};

  async function remove(onlyDevice: boolean): Promise<void> {
    const outcome = await act('staff', sourceRoutes.remove, {params, body: {onlyDevice}});
    if (!outcome.ok) return;
    const {count, undoId} = outcome.answer;
    const text = t('source.done', {count});
    onRemoved?.();
    if (undoId) offerUndo(text, () => act('staff', deskRoutes.undo, {params: {id: undoId}}));
    else toast(text);
  }

  const preview = await act('staff', sourceRoutes.preview, {params});
  if (!preview.ok) return;
  const {byAddress} = preview.answer;
  const sure = await confirm({
    title: t(byAddress ? 'source.addressQuestion' : 'source.deviceQuestion'),
    body: describe(preview.answer),
    confirmLabel: t('source.remove'),
    alternative: byAddress ? {label: t('source.onlyDevice'), onPress: () => void remove(true)} : undefined,
    destructive: true,
  });
  if (sure) await remove(!byAddress);
}
