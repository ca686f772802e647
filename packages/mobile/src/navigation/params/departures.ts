export type DeparturesStackParams = {
  /** `name` is the title until the stop has loaded. */
  StopDetail: { stopId: string; name?: string };
};
