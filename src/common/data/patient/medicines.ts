import {serverNow} from '#common/client/connection';
import {DAY, iso} from '#common/domain/time';
import {newId} from '#common/platform/storage/ids';
import {changeLocalRecords, useLocalRecords, type RememberedMedicines} from './localRecords';
import {useSentCopies} from './sentCopies';

type Medicines = Pick<RememberedMedicines, 'patientName' | 'text'>;

/** A repeat prescription comes round every quarter or so, long after a copy has gone. */
const REMEMBERED_FOR = 366 * DAY;
const MOST_OFFERED = 5;

const isSame = (one: Medicines, other: Medicines): boolean =>
  one.patientName === other.patientName && one.text === other.text;

export function rememberMedicines(code: string, {patientName, text}: Medicines): Promise<void> {
  const kept = {id: newId(), code, patientName, text, expiresAt: iso(serverNow() + REMEMBERED_FOR)};
  return changeLocalRecords(({medicines}) => ({
    medicines: [...medicines.filter(other => other.code !== code || !isSame(other, kept)), kept],
  }));
}

export const forgetMedicines = (code: string, gone: Medicines): Promise<void> =>
  changeLocalRecords(({medicines}) => ({
    medicines: medicines.filter(other => other.code !== code || !isSame(other, gone)),
  }));

/** For "the same again": what was remembered, and then what was lately asked for, newest first. */
export function useEarlierMedicines(code: string): (Medicines & {remembered: boolean})[] {
  const remembered = useLocalRecords(kept => kept.medicines).filter(kept => kept.code === code);
  const asked = useSentCopies(code).flatMap(({kind, body, text}) =>
    kind === 'prescription' && body && text ? {patientName: body.patientName, text, remembered: false} : [],
  );
  return [...asked, ...remembered.map(({patientName, text}) => ({patientName, text, remembered: true}))]
    .reverse()
    .filter((one, index, all) => all.findIndex(other => isSame(one, other)) === index)
    .slice(0, MOST_OFFERED);
}
