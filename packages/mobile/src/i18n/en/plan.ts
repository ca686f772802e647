export const plan = {} as const;

export const planErrors = {} as const;
