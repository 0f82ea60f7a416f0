import type {Words} from '../../words';
import type {presets as english} from '../en/presets';

export const presets: Words<typeof english> = {
  noted: 'Grazie, ne abbiamo preso nota.',
  come_now: 'Venga in studio adesso, per favore.',
  asking_doctor: 'Chiediamo al medico e Le riscriviamo.',
  please_phone: 'Per questo ci telefoni, per favore.',
  book_appointment: 'Per questo prenoti un appuntamento, per favore.',
  bring_card: 'Porti con sé la {{card}}.',
  ready_to_collect: 'Può passare a ritirarlo all’accettazione.',
  emergency_delay: 'Abbiamo un’urgenza. L’attesa si allunga di circa {{minutes}} min.',
  running_late: 'Siamo in ritardo di circa {{minutes}} min. Grazie per la pazienza.',
  back_on_time: 'Il ritardo è rientrato. Controlli il Suo tempo di attesa.',
  wear_mask: 'In studio indossi una mascherina, per favore.',
  see_doctor_first: 'Il medico deve prima visitarLa. Prenoti un appuntamento.',
  ask_specialist: 'Chieda questa ricetta al Suo specialista.',
  too_early: 'È troppo presto per una nuova ricetta.',
};
