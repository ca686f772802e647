interface CityDatasetTable {
  name: string;
  version: string;
  formatVersion: number;
  content: Buffer;
  importedAt: Date;
}

export interface CityTables {
  cityDatasets: CityDatasetTable;
}
