export const paymentConfigShape = {};
