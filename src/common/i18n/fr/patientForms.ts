import type {patientForms as english} from '../en/patientForms';
import type {Words} from '../words';

export const patientForms: Words<typeof english> = {
  questions: {
    birthHint: 'Par exemple 14.03.1948',
    dateHint: 'Par exemple {{date}}',
    unitHint: 'En {{unit}}',
    chooseOption: 'Choisissez une réponse.',
    severalHint: 'Choisissez tout ce qui s’applique.',
    chooseSome: 'Choisissez au moins une réponse.',
    problems: {
      date_in_future: 'Indiquez la date du jour ou une date antérieure.',
      date_in_past: 'Indiquez la date du jour ou une date ultérieure.',
      invalid_number: 'Indiquez un nombre, par exemple 72 ou 37,5.',
      ambiguous_number:
        'Ce nombre peut se lire de deux façons. Écrivez les milliers comme 1250 et les décimales comme 1,25.',
    },
  },
  signature: {
    hint: 'Signez dans le cadre avec le doigt ou la souris.',
    typedHint: 'Saisissez votre nom complet en guise de signature.',
    missing: 'Signez pour continuer.',
    clear: 'Effacer',
    type: 'Saisir plutôt mon nom',
    draw: 'Tracer plutôt ma signature',
    drawn: 'Signé à l’écran',
    typed: '{{name}} (saisi en guise de signature)',
    problems: {signature_too_short: 'C’est trop court pour une signature. Veuillez signer en entier.'},
  },
  files: {
    label: 'Souhaitez-vous joindre des photos ou un PDF ?',
    limits: 'Jusqu’à {{files}} photos, ou un PDF de {{pages}} pages au plus. {{megabytes}} Mo au plus par fichier.',
    camera: 'Prendre une photo',
    gallery: 'Choisir des photos',
    pdf: 'Choisir un PDF',
    photoName: 'Photo {{number}}',
    pdfName: 'PDF',
    remove: 'Retirer {{name}}',
    preparing: 'Préparation…',
    uploading: 'Envoi, {{percent}} %',
    ready: 'Prêt à être envoyé',
    lost: 'N’est plus sur cet appareil. Retirez ce fichier et joignez-le à nouveau.',
    full: 'Aucun autre fichier ne peut être joint.',
    missing: 'Joignez une photo ou un PDF pour continuer.',
    count_one: '{{count}} fichier',
    count_other: '{{count}} fichiers',
    problems: {
      too_many_files: 'Vous pouvez joindre 5 fichiers au plus. Les autres ont été écartés.',
      second_pdf: 'Vous ne pouvez joindre qu’un seul PDF.',
      file_too_large: 'Ce fichier dépasse 10 Mo. Choisissez-en un plus petit ou photographiez les pages.',
      file_unreadable:
        'Ce fichier n’est ni une photo ni un PDF, ou il est endommagé. Choisissez-en un autre ou prenez une photo.',
      pdf_locked: 'Ce PDF demande un mot de passe. Photographiez plutôt ses pages.',
      pdf_too_many_pages: 'Ce PDF compte plus de 30 pages. N’envoyez que les pages utiles.',
      photo_too_many_pixels: 'Cette photo dépasse 50 mégapixels. Reprenez-la en taille normale.',
      upload_limit:
        'Aucun autre fichier ne peut être reçu pour l’instant. Réessayez dans deux heures ou envoyez sans eux.',
      file_gone: 'Une photo ou un PDF n’est plus sur cet appareil. Retirez ce fichier et joignez-le à nouveau.',
      camera_refused:
        'L’application n’a pas accès à l’appareil photo. Autorisez-le dans les réglages du téléphone ou choisissez une photo.',
      photos_refused: 'L’application n’a pas accès à vos photos. Autorisez-le dans les réglages du téléphone.',
    },
  },
};
