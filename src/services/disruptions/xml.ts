import { XMLParser } from 'fast-xml-parser';
import { ServiceError } from '../http/ServiceError';

/** A string for an element with only text; otherwise its children and attributes by name, without prefixes. */
export type XmlElement = string | { [name: string]: XmlElement | XmlElement[] | undefined };

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  parseTagValue: false,
  // Without this option, numeric character references such as &#233; stay encoded.
  htmlEntities: true,
  // Saves building a path string for every element.
  jPath: false,
});

/** Accepts a fragment with several roots. The result is their parent. */
export function parseXml(xml: string): XmlElement {
  try {
    return parser.parse(xml);
  } catch (cause) {
    throw new ServiceError('invalidResponse', 'Response body is not valid XML', { cause });
  }
}

/**
 * Cuts the elements named `name`, which must not contain each other, out of `xml`. This is far cheaper than parsing
 * them, and lets callers skip the texts that are never shown, which are most of a response.
 */
export function extractElements(xml: string, name: string): { innerXmls: string[]; remainingXml: string } {
  const startOrEndTagPattern = new RegExp(`</?(?:[\\w.-]+:)?${name}(?:\\s[^<>]*)?(?<!/)>`);
  const parts = xml.split(startOrEndTagPattern);
  if (parts.length % 2 === 0) throw new ServiceError('invalidResponse', `An element ${name} is not closed`);
  return {
    innerXmls: parts.filter((_part, index) => index % 2 === 1),
    remainingXml: parts.filter((_part, index) => index % 2 === 0).join(''),
  };
}

function getRawText(element: XmlElement): string {
  const text = typeof element === 'string' ? element : element['#text'];
  return typeof text === 'string' ? text : '';
}

function getChildren(parent: XmlElement, name: string): XmlElement[] {
  const children = typeof parent === 'string' ? undefined : parent[name];
  if (children === undefined) return [];
  return Array.isArray(children) ? children : [children];
}

/** Every element at `path` under `parent`. Each step can occur any number of times. */
export function findElements(parent: XmlElement, ...path: string[]): XmlElement[] {
  let elements = [parent];
  for (const name of path) elements = elements.flatMap((element) => getChildren(element, name));
  return elements;
}

/** The non-empty text of every element at `path`, with whitespace collapsed. */
export function findTexts(parent: XmlElement, ...path: string[]): string[] {
  return findElements(parent, ...path)
    .map((element) => getRawText(element).replace(/\s+/g, ' ').trim())
    .filter((text) => text !== '');
}

/** The first non-empty text at `path`, or ''. */
export function findText(parent: XmlElement, ...path: string[]): string {
  return findTexts(parent, ...path)[0] ?? '';
}

/** The `xml:lang` attribute as a lower-case language code without a region, or ''. */
export function getLanguageCode(element: XmlElement): string {
  return findText(element, '@_lang').slice(0, 2).toLowerCase();
}
