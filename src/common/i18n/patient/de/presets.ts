import type {Words} from '../../words';
import type {presets as english} from '../en/presets';

export const presets: Words<typeof english> = {
  noted: 'Danke, wir haben es notiert.',
  come_now: 'Bitte kommen Sie jetzt in die Praxis.',
  asking_doctor: 'Wir halten ärztliche Rücksprache und melden uns wieder.',
  please_phone: 'Bitte rufen Sie uns dazu an.',
  book_appointment: 'Bitte buchen Sie dafür einen Termin.',
  bring_card: 'Bitte bringen Sie Ihre {{card}} mit.',
  ready_to_collect: 'Es liegt am Empfang zur Abholung bereit.',
  emergency_delay: 'Wir haben einen Notfall. Es dauert etwa {{minutes}} Min. länger.',
  running_late: 'Es dauert heute etwa {{minutes}} Min. länger. Danke für Ihre Geduld.',
  back_on_time: 'Die Verzögerung ist vorbei. Bitte achten Sie auf Ihre Wartezeit.',
  wear_mask: 'Bitte tragen Sie in der Praxis eine Maske.',
  see_doctor_first: 'Dafür ist zuerst eine Untersuchung nötig. Bitte buchen Sie einen Termin.',
  ask_specialist: 'Bitte wenden Sie sich für dieses Rezept an Ihre Facharztpraxis.',
  too_early: 'Für ein neues Rezept ist es noch zu früh.',
};
