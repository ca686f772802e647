export type DeparturesStackParams = {
  StopDetail: { stopId: string };
};
