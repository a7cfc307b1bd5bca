import type { ReactElement } from 'react';

import { createCategorySection } from '@/features/summary/domain/report/groupSections';
import type { ReportContext } from '@/features/summary/domain/report/reportContext';
import { ReportSection } from '@/features/summary/presentation/sections/ReportSection';

const MAX_CATEGORY_COUNT = 6;

export function TopCategories({ context }: { context: ReportContext }): ReactElement {
  const section = createCategorySection(context, 'expense');
  const title = { text: context.localizer.translate('dashboard.topCategories'), nativeText: null };

  return (
    <ReportSection
      section={{ ...section, title, lines: section.lines.slice(0, MAX_CATEGORY_COUNT) }}
    />
  );
}
