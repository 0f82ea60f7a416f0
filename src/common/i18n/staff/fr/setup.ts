import type {Words} from '../../words';
import type {setup as english} from '../en/setup';

export const setup: Words<typeof english> = {
  intro: 'Votre file est déjà ouverte. Dans cinq minutes, l’affiche est sur la porte.',
  progress: '{{done}} étapes sur {{all}}',
  done: 'Fait',
  steps: {
    rooms: {title: 'Ajouter vos salles', hint: 'Les patients savent alors dans quelle salle se rendre.'},
    hours: {title: 'Indiquer les horaires', hint: 'La file s’ouvre et se ferme alors d’elle-même.'},
    details: {title: 'Ajouter l’adresse et le téléphone', hint: 'Les patients les voient sur votre page.'},
    poster: {title: 'Imprimer l’affiche', hint: 'A4, à votre couleur, avec le code QR. À mettre sur la porte.'},
  },
  poster: {
    title: 'Affiche pour la porte',
    hint: 'Essayez\u00a0: scannez ce code avec votre téléphone et rejoignez la file.',
    qr: 'Code QR de la page du cabinet',
    language: 'Langue de l’affiche',
    print: 'Imprimer l’affiche',
    save: 'Enregistrer en PDF',
  },
  link: {
    title: 'Lien pour votre site',
    hint: 'Les patients rejoignent ainsi la file depuis chez eux. Il convient aussi à un SMS ou à une signature d’e-mail.',
    copy: 'Copier le lien',
    copyHtml: 'Copier en HTML',
    text: 'Rejoindre la file en ligne',
    notCopied: 'Ce navigateur n’autorise pas la copie. Sélectionnez le lien pour le copier.',
  },
  toBoard: 'Aller aux files d’attente',
  hint: {text: 'Les patients vous trouvent grâce à l’affiche sur votre porte.', open: 'Terminer la configuration'},
};
