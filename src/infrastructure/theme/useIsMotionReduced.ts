import { createRequiredContext } from '../createRequiredContext';

export const [ReducedMotionContext, useIsMotionReduced] =
  createRequiredContext<boolean>('ReducedMotionContext');
