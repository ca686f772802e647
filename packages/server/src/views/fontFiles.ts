import { createRequire } from 'node:module';

const { resolve: resolveModulePath } = createRequire(import.meta.url);

/** Inter, the app's typeface. PDF's standard fonts have no ș or ț. */
export const FONT_FILES = {
  regular: resolveModulePath(
    '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'
  ),
  bold: resolveModulePath(
    '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'
  ),
};
