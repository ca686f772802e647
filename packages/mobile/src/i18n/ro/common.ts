import type * as en from '../en/common';
import type { RomanianTexts } from '../types';

export const common: RomanianTexts<typeof en.common> = {
  account: 'Cont',
  back: 'Înapoi',
  cancel: 'Renunță',
  change: 'Schimbă',
  clear: 'Șterge textul',
  close: 'Închide',
  continue: 'Continuă',
  done: 'Gata',
  loading: 'Se încarcă',
  openSettings: 'Deschide setările',
  remove: 'Șterge',
  retry: 'Reîncearcă',
  save: 'Salvează',
  signIn: 'Intră în cont',
  decrease: 'Scade',
  increase: 'Crește',
  showPassword: 'Arată parola',
  hidePassword: 'Ascunde parola',
  invalidField: 'Verifică acest câmp.',
  tabs: {
    Plan: 'Traseu',
    Departures: 'Plecări',
    Tickets: 'Bilete',
    Bikes: 'Biciclete',
    Parking: 'Parcare',
  },
  offline: {
    title: 'Ești offline',
    message: 'Se încarcă imediat ce ai din nou internet.',
    form: 'Ești offline. Ai nevoie de internet ca să continui.',
  },
  guest: {
    title: 'Intră în cont ca să continui',
    message: 'Aceste date sunt păstrate în contul tău Drumo.',
  },
  location: {
    denied: 'Drumo nu are acces la locație',
    no_fix: 'Nu îți găsim locația',
  },
  discard: {
    title: 'Renunți la ce ai scris?',
    message: 'Modificările nu au fost salvate.',
    confirm: 'Da, renunț',
    cancel: 'Continuă să scrii',
  },
  crash: {
    title: 'Ceva n-a mers bine',
    message:
      'Biletele și plățile tale sunt în siguranță. Reîncarcă aplicația ca să continui.',
    action: 'Reîncarcă',
  },
};

export const commonErrors: RomanianTexts<typeof en.commonErrors> = {
  network_unreachable: {
    title: 'Nu ne putem conecta la Drumo',
    message: 'Verifică internetul și încearcă din nou.',
  },
  timeout: {
    title: 'Durează prea mult',
    message: 'Verifică internetul și încearcă din nou.',
  },
  invalid_response: {
    title: 'Nu am putut citi răspunsul',
    message: 'Încearcă din nou. Dacă se repetă, actualizează aplicația.',
  },
  keystore_unavailable: {
    title: 'Nu am putut citi datele de conectare',
    message: 'Deblochează sau repornește telefonul, apoi încearcă din nou.',
  },
  unknown: {
    title: 'Nu a funcționat',
    message: 'Încearcă din nou. Dacă se repetă, actualizează aplicația.',
  },
  invalid_request: {
    title: 'Ceva nu e în regulă',
    message: 'Verifică ce ai completat și încearcă din nou.',
  },
  not_found: {
    title: 'Nu am găsit ce cauți',
    message: 'Poate că nu mai există.',
  },
  rate_limited: {
    title: 'Prea multe cereri',
    message: 'Așteaptă puțin și încearcă din nou.',
  },
  service_unavailable: {
    title: 'Drumo nu este disponibil acum',
    message: 'Încearcă din nou în câteva minute.',
  },
  internal_error: {
    title: 'A apărut o problemă la noi',
    message: 'Încearcă din nou în câteva clipe.',
  },
};
