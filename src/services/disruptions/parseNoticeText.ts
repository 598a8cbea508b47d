import type { Disruption } from '../../domain/disruptions/types';
import type { Language } from '../../domain/language';
import { extractElements, findElements, findText, findTexts, getLanguageCode, parseXml, type XmlElement } from './xml';

const FALLBACK_LANGUAGE = 'de';
/** The values of `TextualContentSize` in order of preference; '' is a content without one. */
const TITLE_SIZES = ['S', 'M', 'L', ''];
const BODY_SIZES = ['L', 'M', 'S', ''];
/** The children of `TextualContent`, in reading order. */
const CONTENT_PARTS = ['Summary', 'Reason', 'Description', 'Consequence', 'Recommendation', 'Duration', 'Remark'];
/** The texts that some producers put directly on the situation. */
const DIRECT_PARTS = ['Description', 'Detail'];

/** Picks `language`, then German, then any translation; '' when all are empty. */
function selectTranslation(translations: XmlElement[], language: Language): string {
  const candidates = translations.filter((translation) => findText(translation) !== '');
  const findByLanguage = (code: string): XmlElement | undefined =>
    candidates.find((candidate) => getLanguageCode(candidate) === code);
  return findText(findByLanguage(language) ?? findByLanguage(FALLBACK_LANGUAGE) ?? candidates[0] ?? '');
}

function parseContentParts(contentXml: string, parts: string[], language: Language): string[] {
  return parts.flatMap((part) =>
    extractElements(contentXml, `${part}Content`)
      .innerXmls.map((partXml) => selectTranslation(findElements(parseXml(partXml), `${part}Text`), language))
      .filter((text) => text !== ''),
  );
}

/** The `TextualContent` elements of the action for the general public, or else of the first action with any. */
function selectContentXmls(actionXmls: string[]): string[] {
  const actions = actionXmls
    .map((actionXml) => extractElements(actionXml, 'TextualContent'))
    .filter(({ innerXmls }) => innerXmls.length > 0);
  const generalAction = actions.find(({ remainingXml }) =>
    findTexts(parseXml(remainingXml), 'Perspective').includes('general'),
  );
  return (generalAction ?? actions[0])?.innerXmls ?? [];
}

function getContentSize(contentXml: string): string {
  return extractElements(contentXml, 'TextualContentSize').innerXmls[0]?.trim() ?? '';
}

/** The texts of `parts` in the first of `sizes` that has any. */
function findSizedTexts(contentXmls: string[], sizes: string[], parts: string[], language: Language): string[] {
  for (const size of sizes) {
    const contentXml = contentXmls.find((candidate) => getContentSize(candidate) === size);
    const texts = parseContentParts(contentXml ?? '', parts, language);
    if (texts.length > 0) return texts;
  }
  return [];
}

function findDirectTexts(situation: XmlElement, parts: string[], language: Language): string[] {
  return parts.map((part) => selectTranslation(findElements(situation, part), language)).filter((text) => text !== '');
}

/** Without a summary the first paragraph is the title, and both are empty for a situation without any text. */
export function parseNoticeText(
  situation: XmlElement,
  actionXmls: string[],
  language: Language,
): Pick<Disruption, 'title' | 'text'> {
  const contentXmls = selectContentXmls(actionXmls);
  const sizedParagraphs = findSizedTexts(contentXmls, BODY_SIZES, CONTENT_PARTS, language);
  const paragraphs = sizedParagraphs.length > 0 ? sizedParagraphs : findDirectTexts(situation, DIRECT_PARTS, language);
  const [title = ''] = [
    ...findSizedTexts(contentXmls, TITLE_SIZES, ['Summary'], language),
    ...findDirectTexts(situation, ['Summary'], language),
    ...paragraphs,
  ];
  return { title, text: paragraphs.length > 0 ? [...new Set(paragraphs)].join('\n\n') : title };
}
