export type WalletStackParams = {
  PaymentMethods: undefined;
  Receipts: undefined;
  Receipt: { orderId: string };
};
