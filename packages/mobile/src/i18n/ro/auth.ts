import type * as en from '../en/auth';
import type { RomanianTexts } from '../types';

export const auth: RomanianTexts<typeof en.auth> = {
  name: 'Nume',
  email: 'E-mail',
  password: 'Parolă',
  nameInvalid: 'Scrie-ți numele, în cel mult 100 de caractere.',
  emailInvalid: 'Scrie o adresă de forma ana@example.com.',
  passwordMissing: 'Scrie-ți parola.',
  passwordInvalid: 'Folosește între 8 și 128 de caractere.',
  passwordHint: 'Cel puțin 8 caractere.',
  confirmationSent: 'Ți-am trimis un link de confirmare la {{email}}.',
  resendLink: 'Retrimite linkul',
  linkResent: 'Ți-am trimis un link nou',
  getNewLink: 'Cere un link nou',
  signIn: {
    title: 'Intră în Drumo',
    reason: {
      none: 'Bilete, biciclete și parcare într-un singur cont.',
      ticket: 'Apoi te ducem înapoi la bilet.',
      bike: 'Apoi te ducem înapoi la bicicletă.',
      parking: 'Apoi te ducem înapoi la parcare.',
      confirmEmail: 'Apoi îți confirmăm adresa.',
      expired:
        'Sesiunea a expirat. Intră în cont ca să continui de unde ai rămas.',
    },
    forgotPassword: 'Ai uitat-o?',
    useLink: 'Trimite-mi un link pe e-mail',
    newHere: 'Nu ai cont?',
    createAccount: 'Creează unul',
  },
  signUp: {
    title: 'Creează un cont',
    subtitle: 'Durează mai puțin de un minut.',
    acceptTerms: 'Accept termenii de utilizare',
    readTerms: 'Termeni și confidențialitate',
    termsRequired: 'Acceptă termenii ca să îți creezi contul.',
    submit: 'Creează contul',
    welcome: 'Bine ai venit în Drumo',
  },
  linkRequest: {
    signIn: {
      title: 'Intră cu un link',
      subtitle: 'Îți trimitem un link pe e-mail. Nu ai nevoie de parolă.',
    },
    forgotten: {
      title: 'Ai uitat parola?',
      subtitle:
        'Îți trimitem pe e-mail un link de conectare. Apoi îți alegi o parolă nouă.',
    },
    submit: 'Trimite linkul',
  },
  linkSent: {
    title: 'Verifică-ți e-mailul',
    message:
      'Dacă {{email}} are cont Drumo, linkul e pe drum. Deschide-l pe acest telefon în cel mult 15 minute.',
    changeAddress: 'Folosește altă adresă',
  },
  linkSignIn: {
    pending: 'Te conectăm…',
    signedIn: 'Ai intrat în cont',
    alreadySignedIn: 'Ești deja în cont',
    switchWarning:
      'Pe acest telefon folosești {{email}}. Dacă linkul este pentru alt cont, biletele și locurile tale salvate dispar de pe telefon.',
    useLink: 'Continuă cu linkul',
  },
  confirmEmail: {
    guestTitle: 'Intră în cont ca să confirmi adresa',
    guestMessage: 'Așa știm că atât contul, cât și adresa sunt ale tale.',
    pending: 'Îți confirmăm adresa…',
    invalid:
      'A expirat, a fost deja folosit sau este pentru alt cont. Poți cere unul nou din profil.',
    openProfile: 'Deschide profilul',
    doneTitle: 'Adresă confirmată',
    doneMessage: 'Primești chitanțele și linkurile de conectare la {{email}}.',
  },
};

const signedOut = {
  title: 'Sesiunea a expirat',
  message: 'Intră din nou în cont ca să continui.',
};

export const authErrors: RomanianTexts<typeof en.authErrors> = {
  unauthorized: signedOut,
  invalid_refresh_token: signedOut,
  invalid_credentials: {
    title: 'E-mailul și parola nu se potrivesc',
    message: 'Încearcă din nou sau intră cu un link.',
  },
  invalid_link: {
    title: 'Linkul nu mai este valabil',
    message: 'Un link de conectare merge o singură dată, timp de 15 minute.',
  },
  too_many_attempts: {
    title: 'Prea multe încercări',
    message: 'Așteaptă câteva minute și încearcă din nou.',
  },
  email_taken: {
    title: 'Există deja un cont cu această adresă',
    message: 'Intră în acel cont sau folosește altă adresă.',
  },
};
