import type { ReactElement } from 'react';

import { TotalCard } from '@/components/cards/TotalCard';
import type { Folder } from '@/core/records/folder';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { useExcludedNote } from '@/features/summary/presentation/useExcludedNote';
import { getTaxTerms } from '@/features/tax/domain/taxTerms';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { FolderYear } from '../domain/calculateFolderYear';
import { createFolderScope } from '../domain/createFolderScope';

interface FolderTotalCardProps {
  folder: Folder;
  year: number;
  folderYear: FolderYear;
}

export function FolderTotalCard({ folder, year, folderYear }: FolderTotalCardProps): ReactElement {
  const { translate, formatMoney, formatNumber, formatSignedMoney } = useLocalizer();
  const taxSettings = useTaxSettings();
  const { entries, total, excludedCount, vatAmounts } = folderYear;
  const scope = createFolderScope(year, [folder.id]);
  const vatTerms = getTaxTerms(taxSettings, { ...scope, area: folder.area }).vat;
  const excludedNote = useExcludedNote(scope, excludedCount);

  return (
    <TotalCard
      label={translate('folderBrowser.yearTotal', { year })}
      amount={total}
      formatAmount={(amount) => formatSignedMoney(amount, taxSettings.baseCurrency)}
      note={excludedNote}
      details={[
        { label: translate('folderBrowser.receipts'), value: formatNumber(entries.length) },
        ...vatAmounts.map(({ vatType, amount }) => ({
          label: translate(vatTerms[vatType]),
          value: formatMoney(amount, taxSettings.baseCurrency),
        })),
      ]}
    />
  );
}
