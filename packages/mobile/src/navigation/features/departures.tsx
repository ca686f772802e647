export function DeparturesTab() {
  return null;
}

export function DeparturesBackground() {
  return null;
}

export const departuresScreens = <></>;
