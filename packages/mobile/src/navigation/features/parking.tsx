export function ParkingTab() {
  return null;
}

export function ParkingBackground() {
  return null;
}

export const parkingScreens = <></>;
