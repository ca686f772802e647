export function TicketsTab() {
  return null;
}

export function TicketsBackground() {
  return null;
}

export const ticketsScreens = <></>;
