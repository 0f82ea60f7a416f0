import type {Words} from '../../words';
import type {account as english} from '../en/account';

export const account: Words<typeof english> = {
  signIn: {
    title: 'Se connecter',
    lead: 'Pour l’équipe du cabinet. Vous recevez un code par e-mail : aucun mot de passe à retenir.',
    email: 'Adresse e-mail',
    ended: 'Votre session a expiré ou a été fermée depuis un autre appareil. Connectez-vous pour continuer.',
    sendCode: 'Envoyer le code',
    newHere:
      'Première visite ? Connectez-vous de la même façon, puis créez gratuitement votre cabinet. Les patients n’ont pas besoin de compte.',
    checkMail: 'Consultez vos e-mails',
    sentTo: 'Nous avons envoyé un code à {{email}}. Il est valable 10 minutes.',
    sendingTo: 'Nous envoyons un code à {{email}}.',
    delayed: 'L’e-mail n’est pas encore parti. Nous réessayons tant que le code est valable.',
    usedUp: 'Ce code n’est plus valable. Utilisez un e-mail plus récent ou demandez un nouveau code.',
    notSent: 'Aucun code envoyé',
    refused:
      'Le serveur de messagerie a refusé notre e-mail à {{email}}. Vérifiez l’adresse. Si elle est correcte, contactez l’exploitant de ce service.',
    changeAddress: 'Modifier l’adresse',
    code: 'Code à 8 chiffres',
    trusted: 'C’est un ordinateur du cabinet',
    trustedHint: 'Garder la connexion 30 jours au lieu de 12 heures.',
    sendAgain: 'Envoyer un nouveau code',
    sentAgain: 'Un nouveau code arrive. Utilisez l’e-mail le plus récent.',
  },
  countries: {DE: 'Allemagne', AT: 'Autriche', CH: 'Suisse'},
  create: {
    title: 'Créer le cabinet',
    lead: 'C’est gratuit, et les patients pourront s’inscrire dans une minute.',
    name: 'Nom du cabinet',
    country: 'Pays',
    countryHint: 'Détermine les numéros d’urgence et les jours fériés. Non modifiable ensuite.',
    city: 'Ville',
    askForInvitation: 'Si votre cabinet est déjà inscrit, demandez à son admin d’inviter votre adresse e-mail.',
  },
  created: {
    title: '{{name}} : tout est prêt',
    code: 'Le code de votre cabinet',
    codeHint: 'Les patients vous trouvent grâce à ce code.',
    ready: 'Une file est ouverte, et les rappels pour la {{card}} et la {{referral}} sont activés.',
    goOn: 'Passer à la configuration',
  },
  problems: {
    wrong_code: 'Ce code est faux, déjà utilisé ou trop ancien. Vérifiez-le ou demandez-en un nouveau.',
    invalid_code: 'Saisissez les 8 chiffres de l’e-mail.',
    membership_ended: 'Vous n’avez plus accès à ce cabinet.',
    sign_up_closed: 'Ce service n’accepte pas de nouveaux cabinets.',
    last_admin_of: 'Vous êtes le dernier admin de {{practice}}. Nommez un autre admin ou supprimez d’abord le cabinet.',
  },
  lost: {
    removed: 'Vous ne faites plus partie de l’équipe de {{name}}',
    removedHint: 'Un admin de ce cabinet peut vous inviter à nouveau. Votre compte est conservé.',
    deleted: 'Le cabinet {{name}} a été supprimé',
    deletedHint: 'Ses files, rendez-vous et messages sont effacés. Votre compte est conservé.',
  },
  signedInAs: 'Connexion en tant que {{email}}',
  practices: {
    title: 'Vos cabinets',
    current: 'Sélectionné',
    switch: 'Passer',
    switchTo: 'Passer à {{name}}',
    menu: 'Changer de cabinet',
    add: 'Ajouter un cabinet',
  },
  delete: {
    title: 'Partir définitivement',
    hint: 'Supprimer votre compte vous retire de toutes les équipes et vous déconnecte partout. Les cabinets gardent leurs données, et vos entrées restent au journal jusqu’à leur expiration.',
    button: 'Supprimer le compte',
    question: 'Supprimer votre compte ?',
    done: 'Votre compte est supprimé.',
  },
};
