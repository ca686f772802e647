import type * as en from '../en/legal';
import type { RomanianTexts } from '../types';

export const legal: RomanianTexts<typeof en.legal> = {
  title: 'Termeni și confidențialitate',
  terms: {
    title: 'Termeni',
    clauses: {
      account: {
        heading: 'Contul tău',
        body: 'Oricine poate căuta trasee și vedea plecările. Pentru bilete, biciclete și parcare ai nevoie de cont. Nu da nimănui parola sau accesul la e-mail: oricare dintre ele deschide contul.',
      },
      tickets: {
        heading: 'Bilete',
        body: 'Biletul este valabil din momentul confirmării plății, așa că ia-l înainte să urci. La control, arată-l în aplicație. O captură de ecran nu ține loc de bilet, iar bateria telefonului rămâne în grija ta.',
      },
      subscriptions: {
        heading: 'Abonamente',
        body: 'Abonamentul se reînnoiește în ultima lui zi, dacă nu oprești reînnoirea. Te anunțăm pe e-mail înainte de o scumpire. Dacă plata nu reușește, abonamentul mai este valabil 3 zile, apoi expiră.',
      },
      parking: {
        heading: 'Parcare',
        body: 'Plata acoperă doar numărul, zona și durata confirmate de tine și nu îți rezervă un loc. Indicatoarele de pe stradă au prioritate față de aplicație. În zonele taxate la minut, dacă oprești mai devreme primești înapoi banii pentru timpul nefolosit.',
      },
      bikes: {
        heading: 'Biciclete',
        body: 'O cursă costă taxa de deblocare plus fiecare minut început, la prețurile afișate înainte de deblocare. Cursa ține până lași bicicleta într-o stație, apoi se plătește de pe cardul tău. Cât timp ai o cursă neplătită, nu poți debloca altă bicicletă.',
      },
      payments: {
        heading: 'Plăți',
        body: 'Prețurile sunt în RON și includ TVA. Fiecare plată are chitanță în aplicație. Rambursările ajung pe cardul cu care ai plătit.',
      },
      information: {
        heading: 'Ore și trasee',
        body: 'Plecările, traseele și numărul de biciclete provin din datele operatorilor și sunt estimative. Când contează, lasă-ți o marjă de timp.',
      },
    },
  },
  privacy: {
    title: 'Confidențialitate',
    clauses: {
      data: {
        heading: 'Ce păstrăm',
        body: 'Numele, e-mailul și, dacă ni-l dai, numărul de telefon; vehiculele și stațiile favorite; biletele, parcările, cursele și comenzile tale. Le folosim ca să îți oferim ce cumperi și ca să ținem contabilitatea. Nu le vindem și nu le folosim pentru publicitate.',
      },
      cards: {
        heading: 'Carduri',
        body: 'Datele cardului le scrii direct în formularul procesatorului de plăți. Noi păstrăm tipul cardului, ultimele patru cifre și data expirării, niciodată numărul întreg.',
      },
      location: {
        heading: 'Locație și cameră',
        body: 'Îți folosim locația doar cât aplicația este deschisă, ca să găsim stații, trasee, biciclete și zone de parcare. Nu păstrăm un istoric al ei. Adresele Acasă și Serviciu și căutările recente rămân pe telefon. Camera citește doar codul de pe bicicletă.',
      },
      recipients: {
        heading: 'Cine mai vede datele',
        body: 'Procesatorul de plăți se ocupă de plățile tale. Agenții de parcare pot verifica dacă s-a plătit pentru un număr. Numele tău nu apare în codul QR al biletului și nu ajunge la operatorul de biciclete. Harta este afișată de Apple pe iPhone și de Google pe Android.',
      },
      deletion: {
        heading: 'Ștergerea datelor',
        body: 'Alege Șterge-mi datele din Cont. Îți ștergem datele în cel mult 30 de zile. Comenzile rămân pentru contabilitate, fără legătură cu tine.',
      },
      rights: {
        heading: 'Drepturile tale',
        body: 'Îți poți corecta datele din Profil. Pentru o copie a lor sau ca să te opui folosirii lor, scrie-i vânzătorului trecut pe chitanțe. Poți face și o plângere la ANSPDCP, autoritatea pentru protecția datelor.',
      },
    },
  },
  attribution: {
    title: 'Sursele datelor',
    introduction:
      'Orarele vin de la operatorii de transport ai orașului. Străzile, aleile și locurile vin de la cei care contribuie la OpenStreetMap.',
    cityData: 'Date pentru {{city}}',
    licences: 'Licențe',
  },
};
