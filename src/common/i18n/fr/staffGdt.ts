import type {staffGdt as english} from '../en/staffGdt';
import type {Words} from '../words';

export const staffGdt: Words<typeof english> = {
  gdt: {
    fromSoftware: 'Du logiciel du cabinet',
    born: 'naissance : {{date}}',
    noBirthDate: 'sans date de naissance',
    noName: 'Sans nom',
    number: 'n° {{number}}',
    book: 'Réserver',
    whichBooking: 'Un des rendez-vous du jour est-il le sien ?',
    checkIn: 'Enregistrer l’arrivée : {{booking}}',
    states: {
      checkedIn: 'Arrivée enregistrée : {{number}}, {{queue}}',
      queued: 'Dans la file : {{number}}, {{queue}}',
      hasTicket: 'A le ticket {{number}}, {{queue}}',
    },
    queueGone: 'Pas en file : la file prévue a été supprimée. Choisissez-en une autre dans les réglages.',
    obstacles: {
      old: 'Ni en file ni enregistré : le fichier était dans le dossier depuis plus de 10 minutes.',
      expected: 'Ni en file ni enregistré : un classement ou un test attendait un patient.',
      closed: 'Ni en file ni enregistré : la file est fermée ou pleine.',
      refused: 'Ni en file ni enregistré automatiquement. Veuillez décider ici.',
    },
    light: {
      off: 'Non connecté',
      none: 'Pas de dossier : fichiers à la main',
      opening: 'Ouverture du dossier',
      connected: 'Connecté',
      offline: 'Hors ligne : les fichiers attendent dans le dossier',
      notAllowed: 'Le dossier du logiciel a besoin de votre autorisation',
      lost: 'Le dossier du logiciel est inaccessible',
    },
    allow: 'Autoriser l’accès',
    allowHint: 'D’ici là, aucun patient n’arrive. Si le navigateur le propose, autorisez à chaque visite.',
    lostHint:
      'Vérifiez le lecteur réseau ou choisissez à nouveau le dossier dans les réglages. Nous continuons d’essayer.',
    badFile: 'Toujours dans le dossier : {{name}}',
    deleteFile: 'Supprimer le fichier',
    deleteQuestion: 'Supprimer {{name}} du dossier ?',
    notDeleted: 'Le fichier n’a pas pu être supprimé.',
    chooseFile: 'Choisir un fichier GDT',
    howToSend:
      'Ouvrez le patient dans le logiciel et envoyez-le ici, ou demandez le patient ouvert. Personne n’est mis en file.',
    howToDrop:
      'Envoyez le patient depuis le logiciel et déposez le fichier sur cette page. Personne n’est mis en file.',
    ask: 'Interroger le logiciel',
    asked:
      'Demande envoyée avec {{name}}. Tous les logiciels ne répondent pas ; envoyez alors le patient depuis le logiciel.',
    askedByHand:
      'La demande est dans vos téléchargements. Placez-la dans le dossier du logiciel et déposez la réponse ici.',
    toRecord: 'Au dossier',
    file: {
      patientWrote: 'Selon le patient',
      softwareSent: 'Envoyé par le logiciel',
      under: 'Classer sous le n° {{number}}',
      anyway: 'Classer quand même',
      question: 'Classer sous {{name}}, n° {{number}} ?',
      questionBody: 'L’envoi est au nom de {{name}}. Seul le logiciel peut ensuite le retirer d’un dossier.',
      doubts: {
        same_name: 'Le nom concorde, mais il manque une date de naissance pour comparer. Est-ce la même personne ?',
        similar: 'La date de naissance concorde, mais pas tout à fait le nom.',
        other: 'Le nom ou la date de naissance diffère. Il semble s’agir d’un autre patient.',
        noNumber: 'Le logiciel n’a pas envoyé de numéro de patient ; sans lui, rien ne peut être classé.',
        twoNumbers: 'Le logiciel a envoyé ce nom et cette date de naissance sous plusieurs numéros. Voici le dernier.',
      },
      written: 'Déposé pour le logiciel : {{name}}, n° {{number}}',
      downloaded: 'Téléchargé pour {{name}}, n° {{number}}. Placez les deux fichiers dans le dossier du logiciel.',
      handed: 'Émis pour le n° {{number}}, {{when}}',
      before: 'Déjà émis pour le n° {{number}} ({{when}}). Un nouveau classement crée une seconde entrée.',
    },
    setup: {
      intro:
        'Une touche de votre logiciel envoie ici le patient ouvert, et les demandes, formulaires et chats retournent au dossier. Cela passe par des fichiers GDT et se règle sur chaque ordinateur.',
      onComputer: 'Ouvrez cette page dans Chrome ou Edge, sur un ordinateur équipé du logiciel.',
      untried:
        'La liaison suit la norme GDT. Elle n’a été essayée avec aucun produit d’éditeur : faites d’abord le test.',
      folder: '1. Choisir le dossier',
      folderHint:
        'Créez un dossier tel que C:\\GDT ou sur un lecteur réseau, puis choisissez-le ou déposez-le ici. Le navigateur refuse les dossiers système, comme ceux de Program Files et ProgramData. Les PDF classés y restent sans chiffrement : protégez ce dossier comme ceux de vos patients.',
      noFolders:
        'Ce navigateur ne peut pas surveiller un dossier ; Chrome et Edge sur ordinateur le peuvent. Ici, vous pouvez déposer et télécharger les fichiers.',
      folderName: 'Dossier : {{name}}',
      chooseFolder: 'Choisir le dossier',
      changeFolder: 'Choisir un autre dossier',
      notPicked: 'Le navigateur n’a pas ouvert ce dossier. Choisissez-en un autre.',
      byHand: 'Échanger les fichiers à la main',
      byHandHint: 'Déposez un fichier GDT sur n’importe quel écran du cabinet. Les résultats sont téléchargés.',
      switchOff: 'Désactiver',
      keepOpen:
        'Gardez un onglet ouvert et connecté, même en arrière-plan. Dans les réglages de performances du navigateur, ajoutez ce site à ceux qui restent toujours actifs.',
      enter: '2. À saisir dans le logiciel',
      enterHint:
        'Ajoutez un appareil dans ses réglages GDT et attribuez-lui une touche ou un bouton. Aucun programme n’est à lancer. Certains éditeurs doivent déverrouiller ces réglages.',
      sameFolder: 'Le dossier de l’étape 1',
      recordTypes: 'Envoie 6301 ou 6302 ; lit 6310 et 6300',
      switches:
        'Si ces options existent, activez l’envoi des numéros de téléphone et l’acceptation de résultats sans ordre.',
      change: 'Modifier ces valeurs',
      arrival: '3. Quand un patient est envoyé',
      arrivalHint: 'S’il a rendez-vous aujourd’hui, son arrivée est enregistrée.',
      withoutBooking: 'Que se passe-t-il sans rendez-vous ?',
      offer: 'Je choisis : file ou rendez-vous',
      queueAtOnce: 'Mettre en file aussitôt : {{queue}}',
    },
    fields: {
      ownName: 'ID GDT de ce poste (destinataire)',
      softwareName: 'ID GDT du logiciel (expéditeur)',
      directory: 'Dossier d’export et d’import',
      exportFile: 'Fichier qu’il écrit',
      importFile: 'Fichier qu’il lit',
      recordType: 'Types d’enregistrement',
      version: 'Version GDT',
      charset: 'Jeu de caractères',
      procedure: 'Code de procédure (8402)',
      fileName: 'Nom fixe du fichier qu’il lit',
      folderPath: 'Chemin du dossier dans le logiciel',
    },
    hints: {
      ownName: 'Les postes de même ID voient les mêmes patients. Donnez à chacun le sien pour les séparer.',
      softwareName: '8 caractères au plus.',
      procedure: 'Si le logiciel en envoie un avec le patient, c’est celui-là qui est renvoyé.',
      fileName: 'Pour un logiciel qui ne lit qu’un nom, comme IMPORT.GDT.',
      folderPath: 'Par exemple C:\\GDT. Utile s’il ne trouve pas le PDF d’un résultat.',
    },
    test: {
      title: '4. Essayer',
      hint: 'Prenez un patient test. Le test l’envoie ici, puis renvoie un court résultat.',
      start: 'Tester l’échange',
      firstStep: 'Faites d’abord l’étape 1.',
      received: 'L’aller fonctionne. Vérifiez les accents du nom.',
      back: 'Pour le retour, une entrée de test avec un PDF va au dossier de ce patient.',
      send: 'Envoyer un résultat de test',
      waiting:
        '{{name}} est dans le dossier. Le logiciel ne l’a pas encore relevé ; certains attendent que vous lanciez l’import.',
      collected: '{{name}} a été relevé. Vérifiez au dossier l’entrée, ses accents et son PDF.',
      downloaded:
        'Placez les deux fichiers téléchargés dans le dossier du logiciel, puis vérifiez l’entrée au dossier.',
    },
    problems: {
      gdt_not_gdt: 'Ce n’est pas un fichier GDT.',
      gdt_bad_line: 'La ligne {{line}} n’est pas une ligne GDT.',
      gdt_incomplete: 'Le fichier est incomplet. Renvoyez le patient.',
      gdt_record_type: 'Le type {{type}} n’envoie pas de patient. Réglez le logiciel sur 6301 ou 6302.',
      gdt_no_patient: 'Le fichier n’a ni numéro de patient ni nom. Ouvrez un patient avant l’envoi.',
      gdt_bad_field: 'Le champ {{field}} est illisible.',
      gdt_several_patients: 'Le fichier contient plus d’un patient.',
      gdt_too_large: 'Le fichier est trop gros pour être le fichier GDT d’un patient.',
      gdt_locked: 'Le fichier ne s’ouvre pas. Un autre programme l’utilise peut-être.',
      gdt_not_deleted:
        'Le fichier a été lu, mais ne peut pas être supprimé. Vérifiez les droits de cet ordinateur sur le dossier.',
      gdt_other_receiver:
        'Le fichier porte le nom de ce poste, mais désigne un autre destinataire. Comparez les ID GDT des deux programmes.',
      gdt_no_number: 'Le logiciel a envoyé ce patient sans numéro.',
      gdt_other_patient: 'Le nom et la date de naissance ne concordent pas ; rien n’a été écrit.',
      gdt_not_connected: 'Rien n’a été écrit : le dossier n’est pas connecté.',
      gdt_not_written: 'Les fichiers n’ont pas pu être écrits. Vérifiez le dossier et les droits de cet ordinateur.',
      gdt_not_collected:
        'Rien n’a été écrit : le logiciel n’a pas relevé le fichier précédent. Lancez son import, puis réessayez.',
      gdt_characters: 'Utilisez seulement A à Z, les chiffres et le tiret bas.',
      gdt_same_names: 'Les deux ID doivent être différents.',
      gdt_file_name: 'Saisissez un nom avec son extension, comme IMPORT.GDT.',
      gdt_path: 'GDT ne peut pas transmettre certains de ces caractères. Prenez un dossier au nom plus simple.',
    },
  },
};
