export const walletScreens = <></>;
