export interface Variant {
  name: string;
  language: 'en' | 'de' | 'fr' | 'it';
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  textScale: number;
}

export const DEFAULT_VARIANT: Variant = {
  name: 'default',
  language: 'en',
  colorScheme: 'light',
  width: 390,
  height: 844,
  textScale: 1,
};

const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { name: 'de-dark-430', language: 'de', colorScheme: 'dark', width: 430, height: 932, textScale: 1 },
  { name: 'fr-light-320', language: 'fr', colorScheme: 'light', width: 320, height: 640, textScale: 1 },
  { name: 'it-dark-320', language: 'it', colorScheme: 'dark', width: 320, height: 640, textScale: 1 },
  { name: 'en-large-430', language: 'en', colorScheme: 'light', width: 430, height: 932, textScale: 2 },
  { name: 'fr-large-320', language: 'fr', colorScheme: 'light', width: 320, height: 640, textScale: 2 },
];

/** `E2E_VARIANT` is the name of one variant, or `all`. */
export function getSelectedVariants() {
  const selection = process.env.E2E_VARIANT ?? DEFAULT_VARIANT.name;
  const variants = VARIANTS.filter(({ name }) => selection === 'all' || name === selection);
  if (variants.length > 0) return variants;
  throw new Error(`E2E_VARIANT "${selection}" is not one of: all, ${VARIANTS.map(({ name }) => name).join(', ')}`);
}
