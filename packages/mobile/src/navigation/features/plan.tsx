export function PlanTab() {
  return null;
}

export const planScreens = <></>;
