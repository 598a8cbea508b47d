import { useLocales } from 'expo-localization';
import { LANGUAGES, type Language } from '../domain/language';

/** Swiss German and Romansh speakers read German. */
const LANGUAGE_ALIASES: Record<string, Language | undefined> = { gsw: 'de', rm: 'de' };

function findLanguage(languageCode: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageCode) ?? LANGUAGE_ALIASES[languageCode];
}

/** The first of the device's preferred languages that the app has, or English. */
export function useLanguage(): Language {
  return (
    useLocales()
      .map(({ languageCode }) => findLanguage(languageCode ?? ''))
      .find(Boolean) ?? 'en'
  );
}
