import type { Language } from '@/core/records/fields';

import { de } from './de';
import { en } from './en';
import { es } from './es';
import { ru } from './ru';
import type { Vocabulary } from './vocabulary';

const VOCABULARIES_BY_LANGUAGE: Record<Language, Vocabulary> = { de, en, es, ru };

/** All languages apply to every document, because users bring receipts from abroad. */
export const VOCABULARIES = Object.values(VOCABULARIES_BY_LANGUAGE);
