export const bikeConfigShape = {};
