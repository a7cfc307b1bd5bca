import has from 'lodash/has';

import { TRANSLATIONS } from '@/infrastructure/localization/translations';

import type { ScreenContent, ScreenElement } from './readScreenContent';

const MIN_TARGET_SIZE = 44;
/** An icon is a private-use character, which is neither. */
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const UNRESOLVED_VALUE = /\[missing |%\{|\[object |\b(undefined|null|NaN)\b/;

interface Rule {
  description: string;
  isViolated(element: ScreenElement): boolean;
}

const ELEMENT_RULES: Rule[] = [
  { description: 'overflows the viewport', isViolated: ({ overflowWidth }) => overflowWidth > 0 },
  { description: 'has an unresolved value', isViolated: ({ name }) => UNRESOLVED_VALUE.test(name) },
  {
    description: 'is a translation key',
    isViolated: ({ name }) => name.includes('.') && has(TRANSLATIONS.en, name),
  },
];

const CONTROL_RULES: Rule[] = [
  ...ELEMENT_RULES,
  { description: 'has no role', isViolated: ({ role }) => role === null },
  { description: 'has no accessible name', isViolated: ({ name }) => !LETTER_OR_DIGIT.test(name) },
  {
    description: `is smaller than ${MIN_TARGET_SIZE} points`,
    isViolated: ({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE,
  },
];

function applyRules(rules: Rule[], element: ScreenElement): string[] {
  return rules
    .filter((rule) => rule.isViolated(element))
    .map((rule) => `"${element.name}" (${element.width}x${element.height}) ${rule.description}`);
}

export function listViolations({ controls, texts }: ScreenContent): string[] {
  return [
    ...controls.flatMap((control) => applyRules(CONTROL_RULES, control)),
    ...texts.flatMap((text) => applyRules(ELEMENT_RULES, text)),
  ];
}
