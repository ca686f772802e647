import type * as en from '../en/account';
import type { RomanianTexts } from '../types';

export const account: RomanianTexts<typeof en.account> = {
  sections: {
    wallet: 'Portofel',
    preferences: 'Preferințe',
    privacy: 'Confidențialitate',
    credentials: 'Date de conectare',
  },
  guest: {
    title: 'Bine ai venit',
    message:
      'Intră în cont ca să cumperi bilete, să închiriezi biciclete și să plătești parcarea.',
  },
  paymentMethods: 'Metode de plată',
  receipts: 'Chitanțe',
  language: 'Limbă',
  theme: {
    title: 'Temă',
    system: 'Sistem',
    light: 'Deschisă',
    dark: 'Închisă',
  },
  profile: {
    title: 'Profil',
    phone: 'Telefon (opțional)',
    phoneInvalid: 'Scrie un număr de forma 0722 123 456.',
    saved: 'Am salvat profilul',
  },
  email: {
    unconfirmed: 'E-mail neconfirmat',
    change: 'Schimbă e-mailul',
    explanation:
      'Trimitem un link la noua adresă. Până îl deschizi, intri în cont tot cu {{email}}.',
    newAddress: 'Noul e-mail',
    cancelHint: 'Ca să renunți la {{pendingEmail}}, scrie adresa actuală.',
    current: {
      title: 'Confirmă-ți adresa',
      message: 'Deschide linkul trimis la {{email}}.',
    },
    pending: {
      title: 'Confirmă noua adresă',
      message: 'Trecem la {{email}} după ce deschizi linkul trimis acolo.',
    },
  },
  password: {
    change: 'Schimbă parola',
    set: 'Alege o parolă',
    offer: 'Alege o parolă nouă',
    explanation: {
      change: 'Vei ieși din cont pe celelalte dispozitive.',
      set: 'Apoi poți intra în cont cu ea sau, ca până acum, cu un link.',
      forgotten:
        'Ai intrat în cont. Acum o poți schimba fără să o știi pe cea veche.',
      reset:
        'Ai intrat în cont. Adresa nu era confirmată, așa că, pentru siguranță, am șters parola veche și cardurile salvate.',
    },
    current: 'Parola actuală',
    new: 'Parola nouă',
    forgottenHint: 'Ai uitat-o? Ieși din cont, apoi intră cu un link.',
    save: 'Salvează parola',
    skip: 'Nu acum',
    saved: 'Am salvat parola',
  },
  vehicles: {
    title: 'Vehicule',
    add: 'Adaugă un vehicul',
    emptyTitle: 'Încă nu ai vehicule',
    emptyMessage:
      'Salvează numărul mașinii ca să plătești parcarea în câteva secunde.',
    plate: 'Număr de înmatriculare',
    plateHint: 'Românesc sau străin, cu sau fără spații.',
    plateInvalid: 'Scrie între 4 și 10 litere și cifre.',
    label: 'Denumire (opțional)',
    labelInvalid: 'Folosește cel mult 40 de caractere.',
    remove: 'Șterge {{plate}}',
    removeTitle: 'Ștergi {{plate}}?',
    removeMessage: 'Parcările și chitanțele de până acum rămân în cont.',
  },
  signOut: {
    action: 'Ieși din cont',
    title: 'Ieși din cont?',
    message:
      'Locurile salvate, căutările recente și mementourile de parcare se șterg de pe acest telefon. Tot ce ai cumpărat rămâne în cont.',
    ticketWarning_one:
      'Biletul tău valabil dispare de pe acest telefon. Nu îl poți arăta la control până nu intri din nou în cont.',
    ticketWarning_few:
      'Cele {{count}} bilete valabile dispar de pe acest telefon. Nu le poți arăta la control până nu intri din nou în cont.',
    ticketWarning_other:
      'Cele {{count}} de bilete valabile dispar de pe acest telefon. Nu le poți arăta la control până nu intri din nou în cont.',
    done: 'Ai ieșit din cont',
  },
};

export const accountErrors: RomanianTexts<typeof en.accountErrors> = {
  wrong_password: {
    title: 'Aceasta nu este parola ta actuală',
    message: 'Încearcă din nou sau intră cu un link ca să o schimbi.',
  },
  vehicle_duplicate: {
    title: 'Ai salvat deja acest număr',
    message: 'Îl găsești printre vehiculele tale.',
  },
  vehicle_parked: {
    title: 'Vehiculul este parcat acum',
    message: 'Îl poți șterge după ce se încheie parcarea.',
  },
  vehicle_limit_reached: {
    title: 'Nu mai poți salva alte vehicule',
    message: 'Șterge unul pe care nu îl mai folosești.',
  },
  deletion_blocked: {
    title: 'Încă nu îți poți șterge datele',
    message: 'Ai un bilet, o parcare, o cursă sau o plată în desfășurare.',
  },
  deletion_pending: {
    title: 'Contul este în curs de ștergere',
    message: 'Retrage cererea ca să îl folosești din nou.',
  },
};
