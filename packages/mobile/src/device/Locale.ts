export interface Locale {
  /** Returns the phone's ISO 639-1 language codes, most preferred first. */
  getLanguageCodes: () => string[];
}
