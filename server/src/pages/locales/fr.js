export const fr = {
  tagline: 'Vos e-mails transactionnels, en un coup d’œil',
  errorTitle: 'Erreur : {{title}}',
  email: 'E-mail',
  password: 'Mot de passe',
  passwordHint: '8 caractères au moins.',
  sendLink: 'M’envoyer un lien',
  forgotPassword: 'Mot de passe oublié ?',
  openApp: 'Ouvrir l’application',
  signInAs: 'Connectez-vous à l’application Postlark avec',
  lifetime_one: 'Le lien ne sert qu’une fois et reste valable {{count}} heure.',
  lifetime_other: 'Le lien ne sert qu’une fois et reste valable {{count}} heures.',
  linkSent: {
    title: 'Consultez votre messagerie',
    help: 'Rien après quelques minutes ? Regardez dans vos courriers indésirables.',
    again: 'Utiliser une autre adresse',
  },
  deadLink: {
    title: 'Ce lien ne fonctionne plus',
    text: 'Il a expiré, a déjà servi ou n’a pas été copié en entier. Si vous venez de choisir un mot de passe, utilisez-le dans l’application.',
    again: 'Obtenir un nouveau lien',
  },
  signup: {
    title: 'Créez votre compte',
    intro: 'C’est gratuit et sans carte bancaire. Vous recevrez un lien pour confirmer votre adresse.',
    sent: 'Nous envoyons la marche à suivre à',
    choose: 'Choisissez un mot de passe',
    chooseIntro: 'Dernière étape pour créer le compte de',
    submit: 'Créer le compte',
    done: 'Votre compte est prêt',
  },
  'reset-password': {
    title: 'Réinitialisez votre mot de passe',
    intro: 'Vous recevrez un lien pour en choisir un nouveau.',
    sent: 'Si un compte existe pour cette adresse, un lien est envoyé à',
    choose: 'Choisissez un nouveau mot de passe',
    chooseIntro: 'Cela déconnecte tous les appareils connectés avec',
    submit: 'Enregistrer',
    done: 'Mot de passe modifié',
  },
  'delete-account': {
    title: 'Supprimer votre compte',
    intro:
      'Le compte sera effacé avec ses membres, clés, domaines et envois, et les e-mails en attente ne partiront pas. C’est irréversible, et seul le propriétaire peut le faire.',
    subscription:
      'Supprimer un compte ne résilie pas son abonnement. Si vous en avez un, résiliez-le dans l’App Store ou Google Play, sinon il vous sera toujours facturé.',
    submit: 'Supprimer le compte',
    done: 'Compte supprimé',
    doneText:
      'Tout le monde est déconnecté et les clés du compte ne fonctionnent plus. Merci d’avoir utilisé Postlark.',
  },
  input: {
    emailRequired: 'Saisissez votre adresse e-mail.',
    emailInvalid: 'Saisissez une adresse telle que vous@example.com.',
    passwordRequired: 'Saisissez votre mot de passe.',
    passwordMissing: 'Choisissez un mot de passe.',
    passwordTooLong: 'Utilisez un mot de passe de 1 024 caractères au plus.',
    passwordTooShort: 'Utilisez un mot de passe de 8 caractères au moins.',
  },
  refusal: {
    title: 'Cela n’a pas fonctionné',
    again: 'Réessayer',
    validation_error: 'Le formulaire n’a pas pu être lu.',
    payload_too_large: 'Le formulaire contient trop de texte.',
    invalid_credentials: 'E-mail ou mot de passe incorrect.',
    forbidden: 'Seul le propriétaire du compte peut le supprimer, et vous en êtes membre.',
    account_locked:
      'Compte verrouillé après trop d’essais. Patientez {{count}} min ou réinitialisez votre mot de passe.',
    rate_limit_exceeded: 'Trop de demandes. Réessayez dans {{count}} min.',
    unavailable: 'Postlark est momentanément indisponible. Réessayez dans un instant.',
    internal_error: 'Une erreur s’est produite de notre côté. Réessayez dans un instant.',
  },
  mail: {
    signup: {
      subject: 'Confirmez votre adresse pour Postlark',
      opening: 'Ouvrez ce lien pour choisir un mot de passe et créer votre compte Postlark gratuit :',
      closing:
        '$t(lifetime, {"count": {{count}} }) Si vous n’avez rien demandé, ignorez cet e-mail : aucun compte ne sera créé.',
    },
    'reset-password': {
      subject: 'Réinitialisez votre mot de passe Postlark',
      opening: 'Ouvrez ce lien pour choisir un nouveau mot de passe Postlark :',
      closing:
        '$t(lifetime, {"count": {{count}} }) Si vous n’avez rien demandé, ignorez cet e-mail : votre mot de passe reste le même.',
    },
    existing: {
      subject: 'Vous avez déjà un compte Postlark',
      opening:
        'Quelqu’un a demandé un compte Postlark pour cette adresse, qui en a déjà un. Connectez-vous à l’application ou réinitialisez votre mot de passe ici :',
      closing: 'Si ce n’était pas vous, ignorez cet e-mail : rien n’a changé.',
    },
  },
};
