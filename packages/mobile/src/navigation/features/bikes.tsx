export function BikesTab() {
  return null;
}

export function BikesBackground() {
  return null;
}

export function CompactRideBanner() {
  return null;
}

export const bikesScreens = <></>;
