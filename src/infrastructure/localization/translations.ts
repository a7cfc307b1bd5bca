import type { Language } from '@/core/records/fields';

import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as ru from './locales/ru';

interface PluralForms {
  one: string;
  other: string;
}

interface RussianPluralForms extends PluralForms {
  few: string;
  many: string;
}

/** The structure of `TTree`, with `TPluralForms` wherever it has plural forms. */
type Translations<TTree, TPluralForms> = {
  [TKey in keyof TTree]: TTree[TKey] extends string
    ? string
    : TTree[TKey] extends PluralForms
      ? TPluralForms
      : Translations<TTree[TKey], TPluralForms>;
};

type KeyPath<TTree> = {
  [TKey in keyof TTree & string]: TTree[TKey] extends string | PluralForms
    ? TKey
    : `${TKey}.${KeyPath<TTree[TKey]>}`;
}[keyof TTree & string];

/** A dotted path into the English texts, such as `common.cancel`. */
export type TranslationKey = KeyPath<typeof en>;

/** English defines the keys. A text that another language lacks is a type error. */
export const TRANSLATIONS: Record<Language, object> = {
  en,
  de: de satisfies Translations<typeof en, PluralForms>,
  es: es satisfies Translations<typeof en, PluralForms>,
  ru: ru satisfies Translations<typeof en, RussianPluralForms>,
};
