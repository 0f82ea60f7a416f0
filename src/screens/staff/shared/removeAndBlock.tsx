import {useState, type ReactElement} from 'react';
import {deskRoutes} from '#common/contract/desk';
import {sourceRoutes, type FromSource} from '#common/contract/sources';
import {act, type Outcome} from '#common/data/useAction';
import {useTranslations} from '#common/i18n';
import {confirm, toast, toastWithUndo} from '#common/overlays';
import {CheckboxGroup} from '#components/fields/CheckboxGroup';
import type {Option} from '#components/fields/Field';

const KINDS = ['tickets', 'bookings', 'chats', 'requests'] as const;

interface Options {
  onRemoved?: () => void;
  /** The board keeps a history of its own. */
  offerUndo?: (text: string, undo: () => Promise<Outcome<unknown>>) => void;
}

const listed = (names: string[]): string =>
  [...new Set(names)].map(name => name || useTranslations.getState().staff('chat.nameless')).join(', ');

/** With every name, so that reception can tell whether a real patient shares the address. */
function describe(from: FromSource, effect: string): string {
  const t = useTranslations.getState().staff;
  const lines = KINDS.filter(kind => from[kind].length > 0).map(
    kind => `${t(`source.${kind}`, {count: from[kind].length})}: ${listed(from[kind])}`,
  );
  if (from.held > 0) lines.push(t('source.held', {count: from.held}));
  return `${lines.join('\n') || t('source.nothing')}\n\n${effect}`;
}

interface TicksProps {
  label: string;
  options: Option<string>[];
  onChange: (ticked: string[]) => void;
}

/** All are ticked at first. */
function Ticks({label, options, onChange}: TicksProps): ReactElement {
  const [ticked, setTicked] = useState(options.map(({value}) => value));
  function change(next: string[]): void {
    setTicked(next);
    onChange(next);
  }
  return <CheckboxGroup label={label} options={options} value={ticked} onChange={change} />;
}

/** Gives the other devices that are to go too, or nothing where reception thinks better of it. */
async function askAboutWifi(from: FromSource): Promise<string[] | undefined> {
  const t = useTranslations.getState().staff;
  const options = (from.alongside ?? []).map(({id, names}) => ({value: id, label: listed(names)}));
  let ticked = options.map(({value}) => value);
  const sure = await confirm({
    title: t('source.wifiQuestion'),
    body: describe(from, t('source.wifiPaused')),
    more: options.length > 0 && (
      <Ticks label={t('source.alongside')} options={options} onChange={next => (ticked = next)} />
    ),
    confirmLabel: t('source.remove'),
    destructive: true,
  });
  return sure ? ticked : undefined;
}

/** Asks, and then takes away all that came from the same source as this ticket, booking, chat or request. */
export async function removeAndBlock(id: string, {onRemoved, offerUndo = toastWithUndo}: Options = {}): Promise<void> {
  const t = useTranslations.getState().staff;
  const params = {id};

  async function remove(body: {onlyDevice?: boolean; alongside?: string[]}): Promise<void> {
    const outcome = await act('staff', sourceRoutes.remove, {params, body});
    if (!outcome.ok) return;
    const {count, undoId} = outcome.answer;
    const text = t('source.done', {count});
    onRemoved?.();
    if (undoId) offerUndo(text, () => act('staff', deskRoutes.undo, {params: {id: undoId}}));
    else toast(text);
  }

  const preview = await act('staff', sourceRoutes.preview, {params});
  if (!preview.ok) return;
  const from = preview.answer;
  const {byAddress} = from;
  const onlyDevice = {label: t('source.onlyDevice'), onPress: () => void remove({onlyDevice: true})};
  const alsoWifi = {
    label: t('source.alsoWifi'),
    onPress: () => void askAboutWifi(from).then(alongside => alongside && remove({alongside})),
  };
  const sure = await confirm({
    title: t(byAddress ? 'source.addressQuestion' : 'source.deviceQuestion'),
    body: describe(from, t(byAddress ? 'source.addressBlocked' : 'source.deviceBlocked')),
    confirmLabel: t('source.remove'),
    alternative: byAddress ? onlyDevice : from.alongside ? alsoWifi : undefined,
    destructive: true,
  });
  if (sure) await remove({onlyDevice: !byAddress});
}
