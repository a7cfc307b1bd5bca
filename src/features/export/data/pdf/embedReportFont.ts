import { type PDFDocument, PDFHexString, PDFName, type PDFRef } from 'pdf-lib';

export interface ReportFont {
  resourceName: PDFName;
  ref: PDFRef;
  /** Returns `text` on one line, with `[U+4E2D]` for each character that the font lacks. */
  normalizeText(text: string): string;
  /** True once `normalizeText` has replaced a character. */
  hasReplacedCharacters(): boolean;
  /** `text` must be normalized. */
  measureWidth(text: string, fontSize: number): number;
  /** `text` must be normalized. */
  encodeText(text: string): PDFHexString;
}

interface Glyph {
  hexCode: string;
  /** At font size 1. */
  width: number;
}

/** No-break spaces are kept, so that an amount stays on one line. */
const BREAKING_WHITESPACE = /[^\S\u00A0\u202F]+/g;
/** Soft hyphens, zero-width characters, direction marks and variation selectors. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F]|[\uFE00-\uFE0F]/g;
const NON_ASCII_CHARACTER = /[^ -~]/gu;

/**
 * pdf-lib runs a full OpenType layout for each text that it measures or encodes, which takes
 * milliseconds without a JIT. It applies no kerning, so caching by character loses only ligatures.
 */
export async function embedReportFont(
  pdfDocument: PDFDocument,
  name: string,
  bytes: Uint8Array,
): Promise<ReportFont> {
  const font = await pdfDocument.embedFont(bytes, { subset: true, features: { tnum: true } });
  const supportedCodePoints = new Set(font.getCharacterSet());
  const glyphs = new Map<string, Glyph>();
  let hasReplacedCharacters = false;

  function loadGlyph(character: string): Glyph {
    const glyph = {
      hexCode: font.encodeText(character).asString(),
      width: font.widthOfTextAtSize(character, 1),
    };
    glyphs.set(character, glyph);
    return glyph;
  }

  function replaceUnsupported(character: string): string {
    const codePoint = character.codePointAt(0) ?? 0;
    if (supportedCodePoints.has(codePoint)) return character;
    hasReplacedCharacters = true;
    return `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
  }

  return {
    resourceName: PDFName.of(name),
    ref: font.ref,
    hasReplacedCharacters: () => hasReplacedCharacters,

    normalizeText: (text) =>
      text
        .normalize('NFC')
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(BREAKING_WHITESPACE, ' ')
        .replace(NON_ASCII_CHARACTER, replaceUnsupported),

    measureWidth(text, fontSize) {
      let width = 0;
      for (const character of text) width += (glyphs.get(character) ?? loadGlyph(character)).width;
      return width * fontSize;
    },

    encodeText(text) {
      let hexCodes = '';
      for (const character of text)
        hexCodes += (glyphs.get(character) ?? loadGlyph(character)).hexCode;
      return PDFHexString.of(hexCodes);
    },
  };
}
