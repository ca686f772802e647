export const wallet = {} as const;

export const walletErrors = {} as const;
