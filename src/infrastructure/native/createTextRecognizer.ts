import sumBy from 'lodash/sumBy';
import type { PlatformOSType } from 'react-native';

import type { RecognizedLine } from '@/core/recognizedPage';
import type { Language } from '@/core/records/fields';

import type { TextRecognitionModule } from '../../../modules/text-recognition/textRecognitionModule';
import type { TextRecognizer } from '../services/captureServices';

const LANGUAGE_TAGS: Record<Language, string> = {
  de: 'de-DE',
  en: 'en-US',
  es: 'es-ES',
  ru: 'ru-RU',
};

/** Below this confidence, a Latin result may be misread Cyrillic. */
const MIN_LATIN_CONFIDENCE = 0.7;
/** Tesseract also reads some Latin letters as their Cyrillic homoglyphs. */
const MIN_CYRILLIC_LETTER_RATIO = 0.3;

/** Weights each line by its length. */
function calculateMeanConfidence(lines: RecognizedLine[]): number {
  const characterCount = sumBy(lines, (line) => line.text.length);
  if (characterCount === 0) return 0;
  return sumBy(lines, (line) => line.confidence * line.text.length) / characterCount;
}

function isCyrillicText(lines: RecognizedLine[]): boolean {
  const countMatches = (pattern: RegExp): number =>
    sumBy(lines, (line) => line.text.match(pattern)?.length ?? 0);
  return (
    countMatches(/\p{Script=Cyrillic}/gu) > countMatches(/\p{L}/gu) * MIN_CYRILLIC_LETTER_RATIO
  );
}

/** Vision reads both scripts. Android has one engine per script, so this chooses between them. */
export function createTextRecognizer(
  nativeModule: Pick<TextRecognitionModule, 'recognizeText' | 'recognizeCyrillicLines'>,
  platform: PlatformOSType,
): TextRecognizer {
  return {
    async recognizeText(jpegUri, languages) {
      const languageTags = languages.map((language) => LANGUAGE_TAGS[language]);
      const page = await nativeModule.recognizeText(jpegUri, languageTags);
      if (platform === 'ios') return page;

      const isRussianExpected = languages[0] === 'ru';
      const latinConfidence = calculateMeanConfidence(page.lines);
      if (!isRussianExpected && latinConfidence >= MIN_LATIN_CONFIDENCE) return page;

      const lines = await nativeModule.recognizeCyrillicLines(jpegUri);
      const isMoreReliable = isRussianExpected || calculateMeanConfidence(lines) > latinConfidence;
      return isMoreReliable && isCyrillicText(lines) ? { ...page, lines } : page;
    },
  };
}
