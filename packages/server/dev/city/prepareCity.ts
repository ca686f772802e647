/** The files of the city that the dev server loads. */
export interface DevCity {
  name: string;
  gtfsPath: string;
  osmPath?: string;
  parkingZonesPath?: string;
}

export async function prepareCity(): Promise<DevCity> {
  return { name: 'Brașov', gtfsPath: '' };
}
