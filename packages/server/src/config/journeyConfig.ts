export const journeyConfigShape = {};
