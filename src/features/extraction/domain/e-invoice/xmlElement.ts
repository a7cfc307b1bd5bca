import { XMLParser } from 'fast-xml-parser';
import attempt from 'lodash/attempt';
import castArray from 'lodash/castArray';
import isError from 'lodash/isError';

/** Child elements by local name, attributes by `@name`, and the content as `#text`. */
export interface XmlElement {
  [name: string]: XmlElement | XmlElement[] | string | undefined;
}

const PARSER_OPTIONS = {
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  alwaysCreateTextNode: true,
  parseTagValue: false,
  // Decodes numeric character references, such as `&#252;`.
  htmlEntities: true,
};
/** Attachments are megabytes of Base64, on which the parser would spend seconds. */
const ATTACHMENT_CONTENT = /(BinaryObject\s[^<>]{1,500}>)[^<]+/g;

/** Returns null for malformed XML, and for XML with a DTD, whose entities must never be expanded. */
export function parseXml(xmlBytes: Uint8Array): XmlElement | null {
  const xmlText = new TextDecoder().decode(xmlBytes).trim();
  if (!xmlText.startsWith('<') || xmlText.includes('<!DOCTYPE')) return null;

  const shouldValidate = true;
  const result = attempt((): XmlElement =>
    new XMLParser(PARSER_OPTIONS).parse(xmlText.replace(ATTACHMENT_CONTENT, '$1'), shouldValidate),
  );
  return isError(result) ? null : result;
}

function listChildren(parent: XmlElement, name: string): XmlElement[] {
  const children = parent[name];
  return typeof children === 'object' ? castArray<XmlElement>(children) : [];
}

/** `path` is a list of local names that are separated by slashes. */
export function findElements(parent: XmlElement, path: string): XmlElement[] {
  return path
    .split('/')
    .reduce(
      (elements, name) => elements.flatMap((element) => listChildren(element, name)),
      [parent],
    );
}

/** Returns the content with collapsed white space, or null if there is none. */
export function getText(element: XmlElement | undefined): string | null {
  const text = element?.['#text'];
  return typeof text === 'string' ? text.replace(/\s+/g, ' ').trim() || null : null;
}

/** Returns the content at the first of `paths` that has any. */
export function findText(parent: XmlElement, ...paths: string[]): string | null {
  return paths.map((path) => getText(findElements(parent, path)[0])).find(Boolean) ?? null;
}
