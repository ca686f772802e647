/** Where `npm run dev` serves the browser preview. */
export const PREVIEW_URL = 'http://localhost:5173';
