export const tickets = {} as const;

export const ticketsErrors = {} as const;
