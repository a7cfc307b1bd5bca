import type { Localizer } from './createLocalizer';
import { createRequiredContext } from '../createRequiredContext';

export const [LocalizerContext, useLocalizer] =
  createRequiredContext<Localizer>('LocalizerContext');
