export const parking = {} as const;

export const parkingErrors = {} as const;
