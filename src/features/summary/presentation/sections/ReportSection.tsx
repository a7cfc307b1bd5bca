import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/screen/SectionHeader';
import type { AreaFilter } from '@/core/figureQuery';

import { AmountList } from './AmountList';
import { CategoryRow } from './CategoryRow';
import { FolderResultRow } from './FolderResultRow';
import { VatRates } from './VatRates';
import type { SummarySection } from '../../domain/report/summaryReport';

interface ReportSectionProps {
  section: SummarySection;
  area: AreaFilter;
}

function SectionContent({ section, area }: ReportSectionProps): ReactElement {
  const tone = area === 'overall' ? 'accent' : area;

  switch (section.kind) {
    case 'amounts':
      return <AmountList lines={section.lines} tone={tone} />;
    case 'folders':
      return (
        <ListGroup>
          {section.lines.map((line) => (
            <FolderResultRow key={line.id} line={line} />
          ))}
        </ListGroup>
      );
    case 'categories':
      return (
        <ListGroup style={{ paddingVertical: 6 }}>
          {section.lines.map((line) => (
            <CategoryRow key={line.id} line={line} tone={tone} />
          ))}
        </ListGroup>
      );
    case 'vatRates':
      return <VatRates section={section} />;
  }
}

export function ReportSection({ section, area }: ReportSectionProps): ReactElement {
  const { title, amountNote } = section;

  return (
    <>
      <SectionHeader variant="heading" title={title.text} detail={title.nativeText ?? amountNote} />
      <SectionContent section={section} area={area} />
    </>
  );
}
