// Names for the side streets, in the order of use from the centre outwards.

const TRADES =
  'Fierarilor,Aurarilor,Olarilor,Cojocarilor,Tăbăcarilor,Postăvarilor,Dogarilor,Rotarilor,Zidarilor,Croitorilor,Brutarilor,Șelarilor,Blănarilor,Țesătorilor,Argintarilor,Negustorilor,Dulgherilor,Lăcătușilor,Curelarilor,Ceasornicarilor,Turnului,Zidului,Porții,Bastionului,Hanului,Fântânii,Clopotului,Vămii,Școlii,Mănăstirii,Târgului,Sforii,Arcului,Cazărmii,Tipografilor,Pietrarilor';

const PEOPLE =
  'Nicolae Bălcescu,Ion Creangă,George Enescu,Mihai Viteazul,Alexandru Ioan Cuza,Vasile Alecsandri,George Coșbuc,Octavian Goga,Lucian Blaga,Liviu Rebreanu,Ion Luca Caragiale,Nicolae Iorga,Tudor Vladimirescu,Mihail Kogălniceanu,Gheorghe Lazăr,Andrei Mureșanu,Ciprian Porumbescu,Aurel Vlaicu,Traian Vuia,Henri Coandă,Constantin Brâncuși,Nicolae Grigorescu,Ștefan Luchian,Ana Aslan,Maria Tănase,Ecaterina Teodoroiu,Regina Maria,Mircea cel Bătrân,Petru Rareș,Matei Basarab,Dimitrie Cantemir,Anton Pann,Ioan Slavici,Tudor Arghezi,George Bacovia,Nichita Stănescu,Marin Preda,Mihail Sadoveanu,Emil Racoviță,Victor Babeș,Spiru Haret,Anghel Saligny,Grigore Antipa,Simion Bărnuțiu,Horea,Cloșca,Crișan,Ana Ipătescu,Veronica Micle,Dinu Lipatti,Titu Maiorescu,Petre Ispirescu,Panait Istrati,Theodor Aman,Nicolae Titulescu,Carol Davila,Elena Văcărescu,Sofia Ionescu,Miron Costin,Ion Neculce';

const IDEALS =
  'Libertății,Victoriei,Independenței,Păcii,Speranței,Prieteniei,Armoniei,Progresului,Viitorului,Științei,Culturii,Înfrățirii,Biruinței,Dreptății,Constructorilor,Ceferiștilor,Metalurgiștilor,Energiei,Luminii,Zorilor,Amurgului,Primăverii,Verii,Toamnei,Soarelui,Curcubeului,Luceafărului,Doinei,Baladei,Mioriței';

const GEOGRAPHY =
  'Carpaților,Bucegi,Ceahlău,Retezat,Parâng,Negoiu,Moldoveanu,Rarău,Semenic,Cozia,Caraiman,Ciucaș,Vlădeasa,Oltului,Mureșului,Someșului,Siretului,Prutului,Jiului,Argeșului,Dunării,Bistriței,Târnavei,Cernei,Lotrului,Arieșului,Ardealului,Banatului,Bucovinei,Dobrogei,Olteniei,Moldovei,Maramureșului,Crișanei,Mărășești,Oituz,Plevnei,Rovine,Griviței,Călugăreni,Posada,Putna,Voroneț,Tismana,Histria,Tomis,Apulum,Napoca,Sarmizegetusa,Daciei';

const NATURE =
  'Teilor,Salcâmilor,Plopilor,Stejarului,Fagului,Bradului,Mesteacănului,Frasinului,Ulmului,Arțarului,Paltinului,Carpenului,Molidului,Pinului,Sălciilor,Nucului,Cireșului,Vișinului,Mărului,Prunului,Caisului,Gutuiului,Dudului,Alunului,Cornului,Socului,Liliacului,Iasomiei,Crinului,Lalelelor,Narciselor,Bujorului,Ghioceilor,Zambilelor,Garoafelor,Macului,Busuiocului,Levănțicăi,Romaniței,Trifoiului,Viorelelor,Brândușelor,Panseluțelor,Crizantemelor,Magnoliei,Mușcatelor,Sânzienelor,Albăstrelelor,Lăcrămioarelor,Nufărului,Fragilor,Zmeurei,Murelor,Afinului,Măceșului,Rândunicii,Ciocârliei,Privighetorii,Mierlei,Berzei,Cocorilor,Lebedei,Șoimului,Vulturului,Cucului,Sticletelui,Pescărușului,Porumbeilor,Cerbului,Căprioarei,Veveriței,Zimbrului,Albinelor,Fluturilor,Greierilor,Izvorului,Pârâului,Dealului,Văii,Poienii,Codrului,Crângului,Câmpului,Luncii,Prundului,Colinei,Stâncii,Pajiștei,Grădinarilor,Podgoriei,Strugurilor,Spicului,Grâului,Secerișului,Plugarilor,Păstorilor,Stupinei,Fânului,Recoltei,Răchitei,Ienupărului,Iederei,Ferigii,Cimbrului,Mentei,Salviei,Pelinului,Inului,Cânepii,Hameiului';

export const STREET_NAMES = [TRADES, PEOPLE, IDEALS, GEOGRAPHY, NATURE].flatMap(
  names => names.split(',')
);
