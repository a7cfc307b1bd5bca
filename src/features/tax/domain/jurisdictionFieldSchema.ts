import { z } from 'zod';

import type { Jurisdiction } from '@/core/records/taxSetting';

export const jurisdictionFieldSchema = z
  .custom<Jurisdiction>()
  .refine(
    ({ taxCountry, ruRegime }) => taxCountry !== 'RU' || ruRegime !== null,
    'ruRegime is required when taxCountry is RU',
  );
