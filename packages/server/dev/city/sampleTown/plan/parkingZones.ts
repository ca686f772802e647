// prettier-ignore
export const PARKING_ZONE_PLANS = [
  {
    properties: { code: 'A1', name: 'Centrul Vechi', ratePer15MinMinor: 200, maxMinutes: 120, billingMode: 'prepaid', activeHours: '24/7' },
    outline: '-585,-90 -500,-395 -250,-565 60,-585 390,-545 670,-410 460,-50 345,175 100,330 -280,300 -620,200',
  },
  {
    properties: { code: 'B1', name: 'Centrul Civic și Gara', ratePer15MinMinor: 150, maxMinutes: 240, billingMode: 'per_minute', activeHours: '24/7' },
    outline: '-380,560 130,520 690,560 920,1200 340,1385 -380,1385',
  },
  {
    properties: { code: 'C1', name: 'Tineretului', ratePer15MinMinor: 100, maxMinutes: 480, billingMode: 'prepaid', activeHours: 'Mo-Fr 08:00-18:00; PH off' },
    outline: '-60,-1080 520,-1090 1030,-730 720,-490 400,-610 30,-650',
  },
];
