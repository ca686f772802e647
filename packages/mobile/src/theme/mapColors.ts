// The map's ground. It stays quiet so that routes and pins stand out.
const lightMapColors = {
  ground: '#F1F0EB',
  field: '#ECEFE0',
  industry: '#EAE8EA',
  square: '#FAF8F2',
  park: '#D3E9CB',
  wood: '#C7E1BF',
  pitch: '#BBDDB4',
  water: '#B4D8F2',
  building: '#E4E2DA',
  road: '#FFFFFF',
  roadOutline: '#DFDDD5',
  mainRoad: '#FFFFFF',
  mainRoadOutline: '#D3D0C6',
  path: '#FFFFFF',
  railway: '#B9B7B4',
  label: '#68686D',
  districtLabel: '#55555B',
  parkLabel: '#35693A',
  waterLabel: '#2A5F8C',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  ground: '#1C1D21',
  field: '#1C201F',
  industry: '#202025',
  square: '#2B2D33',
  park: '#1D3125',
  wood: '#192B20',
  pitch: '#24402E',
  water: '#16304A',
  building: '#26282D',
  road: '#373A42',
  roadOutline: '#1C1D21',
  mainRoad: '#4A4E59',
  mainRoadOutline: '#17181B',
  path: '#393D43',
  railway: '#50535B',
  label: '#B2B4BC',
  districtLabel: '#C9CBD2',
  parkLabel: '#8CC79A',
  waterLabel: '#86B6E2',
};

export const MAP_COLORS = { light: lightMapColors, dark: darkMapColors };
