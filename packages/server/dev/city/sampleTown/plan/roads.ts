// The hand-drawn roads and paths. Side streets grow from them.

type RoadRow = [highway: string, name: string | undefined, points: string];

// An end that lies near an earlier row is joined to it.
// prettier-ignore
export const ROAD_ROWS: RoadRow[] = [
  ['primary', 'Bulevardul Eroilor', '-560,-90 -250,-100 70,-55 430,-60'],
  ['primary', 'Bulevardul Republicii', '70,-55 95,200 115,430 170,760 260,1080 330,1340'],
  ['primary', 'Calea Sibiului', '-560,-90 -1000,-30 -1480,-140 -2000,-380 -2600,-460 -3400,-760 -5200,-900'],
  ['primary', 'Calea București', '430,-60 640,-400 1000,-720 1400,-1080 1900,-1400 2900,-2300 4200,-4200'],
  ['primary', 'Bulevardul 1 Decembrie 1918', '-700,800 -250,770 170,760 700,620 1150,300'],
  ['primary', 'Calea Clujului', '-700,800 -1350,1000 -1900,1280 -2700,1450 -3600,1900 -5200,2350'],
  ['primary', 'Calea Făgărașului', '1150,300 1600,120 2200,-60 3400,-240 5200,-800'],
  ['secondary', 'Strada Ștefan cel Mare', '70,-55 30,-300 60,-560 -20,-950'],
  ['secondary', 'Calea Dumbrăvii', '-20,-950 -180,-1350 -160,-1750 -420,-2300 -300,-2900 -800,-4200'],
  ['secondary', 'Bulevardul Cetății', '-560,-90 -480,-380 -240,-540 60,-560 380,-520 640,-400'],
  ['secondary', 'Strada Avram Iancu', '-560,-90 -600,180 -660,480 -700,800 -690,1330'],
  ['secondary', 'Strada Mihai Eminescu', '-1560,440 -1050,340 -600,180 -280,150 95,200 330,150 430,-60'],
  ['secondary', 'Bulevardul Gării', '-1350,1000 -1130,1270 -690,1330 -150,1360 330,1340 900,1180 1420,980'],
  ['secondary', 'Bulevardul Muncii', '1420,980 1630,600 1600,120 1420,-220 1230,-480 1000,-720'],
  ['secondary', 'Strada Traian', '430,-60 700,70 1150,300'],
  ['secondary', 'Strada Decebal', '700,620 800,900 900,1180'],
  ['secondary', 'Strada Uzinei', '900,1180 1020,1560 1240,1950 1500,2800 1400,4200'],
  ['secondary', 'Strada Viilor', '-1350,1000 -1490,720 -1560,440 -1540,130 -1480,-140'],
  ['secondary', 'Strada Livezilor', '-1480,-140 -1330,-560 -1000,-900 -520,-1020 -20,-950'],
  ['secondary', 'Bulevardul Tineretului', '-20,-950 500,-960 1000,-720'],
  ['pedestrian', 'Strada Lipscani', '-575,40 -400,20 -220,35 -70,10 0,0 76,5'],
  ['pedestrian', 'Strada Sfatului', '-10,-65 0,0 -25,90 -40,180'],
  ['cycleway', 'Promenada Arinului', '-1500,690 -1230,625 -940,600 -720,520 -515,442 -310,455 -100,482 110,470 315,420 490,315 650,180 790,10 925,-145 1140,-240 1360,-320'],
  ['footway', 'Aleea Castanilor', '-595,185 -500,270 -380,335 -220,360 -70,320 95,205'],
  ['footway', 'Aleea Lacului', '-640,370 -500,270 -400,205 -250,195 -130,230 -70,320 108,370'],
  ['footway', 'Pasarela Îndrăgostiților', '-130,168 -130,230 -160,350 -170,480 -175,560'],
  ['residential', 'Strada Morii', '-175,560 -190,660 -190,768'],
  ['footway', 'Aleea Cetății', '-480,-380 -600,-370 -720,-330 -800,-400 -760,-500 -860,-580 -930,-730 -1000,-900'],
  ['footway', undefined, '-800,-400 -930,-350 -960,-200 -1000,-30'],
  ['footway', undefined, '500,-960 520,-1080 620,-1200 780,-1210 900,-1050 860,-810'],
];
