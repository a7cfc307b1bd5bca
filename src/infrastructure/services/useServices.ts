import type { AppServices } from './appServices';
import { createRequiredContext } from '../createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
