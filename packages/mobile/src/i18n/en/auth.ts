export const auth = {} as const;

export const authErrors = {} as const;
