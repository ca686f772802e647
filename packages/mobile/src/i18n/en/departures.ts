export const departures = {} as const;

export const departuresErrors = {} as const;
