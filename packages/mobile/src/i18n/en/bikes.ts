export const bikes = {} as const;

export const bikesErrors = {} as const;
