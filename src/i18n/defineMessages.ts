import type { Language } from '../domain/language';

type Translation<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

/**
 * Declares one namespace; the type checker requires every language to have the keys of the English messages.
 * Plurals use `_one` and `_other` only: Hermes has no Intl.PluralRules, and i18next then selects `_one` for 1 alone.
 */
export function defineMessages<Messages>(
  messages: { en: Messages } & Record<Exclude<Language, 'en'>, Translation<NoInfer<Messages>>>,
): { en: Messages } & Record<Language, unknown> {
  return messages;
}
