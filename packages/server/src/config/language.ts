export const LANGUAGES = ['ro', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Localized<Value> = Record<Language, Value>;
