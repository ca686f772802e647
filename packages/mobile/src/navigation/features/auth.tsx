export function AuthBackground() {
  return null;
}

export const guestScreens = <></>;
export const emailLinkScreens = <></>;
