import type {Words} from '../../words';
import type {presets as english} from '../en/presets';

export const presets: Words<typeof english> = {
  noted: 'Merci, c’est noté.',
  come_now: 'Veuillez venir au cabinet maintenant.',
  asking_doctor: 'Nous demandons au médecin et revenons vers vous.',
  please_phone: 'Veuillez nous appeler à ce sujet.',
  book_appointment: 'Veuillez prendre rendez-vous pour cela.',
  bring_card: 'Pensez à apporter votre {{card}}.',
  ready_to_collect: 'Vous pouvez venir le chercher à l’accueil.',
  emergency_delay: 'Nous avons une urgence. L’attente sera plus longue d’environ {{minutes}} min.',
  running_late: 'Nous avons environ {{minutes}} min de retard. Merci de votre patience.',
  back_on_time: 'Le retard est rattrapé. Veuillez vérifier votre temps d’attente.',
  wear_mask: 'Veuillez porter un masque au cabinet.',
  see_doctor_first: 'Le médecin doit d’abord vous voir. Veuillez prendre rendez-vous.',
  ask_specialist: 'Veuillez demander cette ordonnance à votre spécialiste.',
  too_early: 'Il est trop tôt pour une nouvelle ordonnance.',
};
