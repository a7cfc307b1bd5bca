import { Dimensions } from 'react-native';

import { TEXT_VARIANTS } from '@/infrastructure/theme/typography';

/** react-native-web gives each top-level text and each input `dir`. A nested text is a span. */
const TEXT_SELECTOR = '[dir="auto"], span[style*="font-size"]';
/** Icon fonts do not scale. */
const TEXT_FONT_FAMILY = /Outfit|Onest/;

function scaleText(element: HTMLElement, fontScale: number): void {
  if (element.style.getPropertyPriority('font-size') === 'important') return;
  const style = getComputedStyle(element);
  if (!TEXT_FONT_FAMILY.test(style.fontFamily)) return;

  const fontSize = parseFloat(style.fontSize);
  const lineHeight = parseFloat(style.lineHeight);
  const variant = Object.values(TEXT_VARIANTS).find((entry) => entry.lineHeight === lineHeight);
  const scale = Math.min(fontScale, variant?.maxScale ?? fontScale);
  element.style.setProperty('font-size', `${fontSize * scale}px`, 'important');
  element.style.setProperty('line-height', `${lineHeight * scale}px`, 'important');
}

/** Approximates a phone's large text setting, which a browser does not report. */
export function simulateFontScale(fontScale: number): void {
  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => {
    const elements = document.querySelectorAll<HTMLElement>(TEXT_SELECTOR);
    elements.forEach((element) => scaleText(element, fontScale));
  }).observe(document.body, { childList: true, subtree: true });
}
