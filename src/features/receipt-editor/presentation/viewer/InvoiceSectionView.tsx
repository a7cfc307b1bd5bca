import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { AmountText } from '@/components/text/AmountText';

import type { InvoiceSection } from '../../domain/listInvoiceSections';

export function InvoiceSectionView({ section }: { section: InvoiceSection }): ReactElement {
  return (
    <>
      <SectionHeader title={section.title} />
      <ListGroup>
        {section.rows.map(({ title, subtitle, value }, index) => (
          <ListRow
            key={index}
            isCompact
            title={title}
            subtitle={subtitle}
            trailing={value !== undefined && <AmountText isTabular>{value}</AmountText>}
          />
        ))}
      </ListGroup>
    </>
  );
}
