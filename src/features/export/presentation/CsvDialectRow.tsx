import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { CSV_DIALECTS, type CsvDialect } from '../domain/csv/csvDialects';

interface CsvDialectRowProps {
  dialect: CsvDialect;
  onChange: (dialect: CsvDialect) => void;
}

function formatSampleNumber(dialect: CsvDialect): string {
  return `1234${CSV_DIALECTS[dialect].decimalSeparator}56`;
}

export function CsvDialectRow({ dialect, onChange }: CsvDialectRowProps): ReactElement {
  const { translate } = useLocalizer();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = (['semicolon', 'comma'] as const).map((value) => ({
    value,
    label: formatSampleNumber(value),
    subtitle: translate(`dataExport.csv.${value}`),
  }));

  return (
    <>
      <ListRow
        isCompact
        icon="table"
        title={translate('dataExport.csv.title')}
        value={formatSampleNumber(dialect)}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={translate('dataExport.csv.title')}
        subtitle={translate('dataExport.csv.hint')}
        options={options}
        value={dialect}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
