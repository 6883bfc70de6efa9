export const LANGUAGES = ['en', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

export type InLanguages<Value = string> = Record<Language, Value>;

export const inLanguages = <Value>(word: (language: Language) => Value): InLanguages<Value> => ({ en: word('en'), id: word('id') });
