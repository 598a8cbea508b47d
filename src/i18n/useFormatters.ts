import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../domain/language';
import { useDependencies } from '../hooks/useDependencies';
import { createFormatters, type Formatters } from './createFormatters';

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation('transit');
  const { getCurrentTime } = useDependencies();
  const language = i18n.language as Language;
  return useMemo(() => createFormatters(t, language, getCurrentTime), [t, language, getCurrentTime]);
}
