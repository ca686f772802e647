export const hyperswitchConfigShape = {};
