import type { ReactElement } from 'react';

import { EqualColumns } from '@/components/layout/EqualColumns';
import { ListGroup } from '@/components/lists/ListGroup';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { SelectionRow } from '@/components/selection/SelectionRow';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { CsvDialectRow } from './CsvDialectRow';
import { FormatCard } from './FormatCard';
import type { ExportSelection } from './useExportSelection';
import { EXPORT_FORMATS, MAX_IMAGE_RECEIPT_COUNT } from '../domain/exportOptions';

export function FormatSection({ selection }: { selection: ExportSelection }): ReactElement {
  const { translate } = useLocalizer();
  const { options, isWithinImageLimit, changeChoices } = selection;
  const limitKey = isWithinImageLimit ? 'dataExport.images.limit' : 'dataExport.images.overLimit';

  return (
    <>
      <SectionHeader title={translate('dataExport.format')} />
      <EqualColumns>
        {EXPORT_FORMATS.map((format) => (
          <FormatCard
            key={format}
            format={format}
            isSelected={format === options.format}
            onSelect={() => changeChoices({ format })}
          />
        ))}
      </EqualColumns>
      <ListGroup>
        {options.format === 'zip' ? (
          <CsvDialectRow
            dialect={options.csvDialect}
            onChange={(csvDialect) => changeChoices({ csvDialect })}
          />
        ) : (
          <SelectionRow
            role="switch"
            icon="image-multiple-outline"
            title={translate('dataExport.images.title')}
            subtitle={translate(limitKey, { limit: MAX_IMAGE_RECEIPT_COUNT })}
            isChecked={options.hasImages}
            isDisabled={!isWithinImageLimit}
            onChange={(hasImages) => changeChoices({ hasImages })}
          />
        )}
      </ListGroup>
    </>
  );
}
