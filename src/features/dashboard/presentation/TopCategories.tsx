import type { ReactElement } from 'react';

import { createCategorySection } from '@/features/summary/domain/report/groupSections';
import {
  createPlainLabel,
  type ReportContext,
} from '@/features/summary/domain/report/reportContext';
import { ReportSection } from '@/features/summary/presentation/sections/ReportSection';

const MAX_CATEGORY_COUNT = 6;

export function TopCategories({ context }: { context: ReportContext }): ReactElement {
  const section = createCategorySection(context, 'expense');
  const title = createPlainLabel(context.localizer.translate('dashboard.topCategories'));

  return (
    <ReportSection
      area={context.scope.area}
      section={{ ...section, title, lines: section.lines.slice(0, MAX_CATEGORY_COUNT) }}
    />
  );
}
