export const transitConfigShape = {};
