export const languages = ['ko', 'en'] as const;
export type Language = (typeof languages)[number];

/** One value for each language. */
export type Localized<Value = string> = Record<Language, Value>;
