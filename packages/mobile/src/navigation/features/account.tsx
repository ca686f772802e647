export function AccountBackground() {
  return null;
}

export const accountScreens = <></>;
export const pendingDeletionScreens = <></>;
