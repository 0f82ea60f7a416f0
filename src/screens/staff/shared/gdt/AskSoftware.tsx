import {useState, type ReactElement} from 'react';
import {useStaff} from '#common/data/practice';
import {useGdtDesk} from '#common/data/staff/gdt/desk';
import {takeByHand} from '#common/data/staff/gdt/incoming';
import type {Handed} from '#common/data/staff/gdt/outgoing';
import {useStaffWords} from '#common/i18n';
import {folders} from '#common/platform/folder';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';

export function ChooseGdtFile(): ReactElement {
  const t = useStaffWords();
  const {id} = useStaff().practice;
  const choose = async (): Promise<void> => takeByHand(id, await folders.pickFiles());
  return <Button variant="secondary" icon="upload" label={t('gdt.chooseFile')} onPress={() => void choose()} />;
}

/** Runs one hand-over at a time, and keeps how it ended. */
export function useHanding(): {busy: boolean; handed?: Handed; run: (hand: () => Promise<Handed>) => Promise<Handed>} {
  const [state, setState] = useState<{busy: boolean; handed?: Handed}>({busy: false});
  async function run(hand: () => Promise<Handed>): Promise<Handed> {
    setState({busy: true});
    const handed = await hand();
    setState({busy: false, handed});
    return handed;
  }
  return {...state, run};
}

/** The two ways to a patient's number: the software's own key, or our question. */
export function AskSoftware({ask}: {ask: () => Promise<Handed>}): ReactElement {
  const t = useStaffWords();
  const {folderId} = useGdtDesk();
  const {busy, handed, run} = useHanding();
  return (
    <>
      <Text>{t(folderId ? 'gdt.howToSend' : 'gdt.howToDrop')}</Text>
      <Row wrap align="flex-start">
        <OnlineButton
          variant="secondary"
          icon="search"
          label={t('gdt.ask')}
          busy={busy}
          onPress={() => void run(ask)}
        />
        {!folderId && <ChooseGdtFile />}
      </Row>
      {handed?.ok && <Notice text={t(handed.fileName ? 'gdt.asked' : 'gdt.askedByHand', {name: handed.fileName})} />}
      {handed?.ok === false && <Notice tone="error" text={handed.errorText} />}
    </>
  );
}
