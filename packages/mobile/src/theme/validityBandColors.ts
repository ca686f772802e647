/** The same in both themes, so that inspectors always see one look. */
export const VALIDITY_BAND_COLORS = {
  blue: '#0761E0',
  teal: '#0B7285',
  green: '#137A26',
};
