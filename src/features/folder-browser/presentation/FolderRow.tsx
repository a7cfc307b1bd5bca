import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { SignedAmount } from '@/components/text/SignedAmount';
import { joinLabels } from '@/core/joinLabels';
import { splitFolderName } from '@/features/folders/domain/splitFolderName';
import { useTaxSettings } from '@/features/settings/presentation/useTaxSettings';
import { getFolderIcon } from '@/features/tax/domain/folderPresets';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { FolderSummary } from '../domain/summarizeFolders';

interface FolderRowProps {
  summary: FolderSummary;
  onPress: () => void;
  onLongPress: () => void;
}

export function FolderRow({ summary, ...pressProps }: FolderRowProps): ReactElement {
  const { translate } = useLocalizer();
  const { baseCurrency } = useTaxSettings();
  const { folder, total, receiptCount, allYearsReceiptCount, excludedCount } = summary;
  const { title, taxReference } = splitFolderName(folder);
  const countLabel =
    receiptCount === 0 && allYearsReceiptCount > 0
      ? translate('folderBrowser.otherYears', { count: allYearsReceiptCount })
      : translate('common.receiptCount', { count: receiptCount });

  return (
    <ListRow
      {...pressProps}
      isTruncated
      icon={getFolderIcon(folder)}
      tone={folder.area}
      title={title}
      subtitle={joinLabels(
        countLabel,
        excludedCount > 0
          ? translate('summary.excluded.count', { count: excludedCount })
          : taxReference,
      )}
      trailing={receiptCount > 0 && <SignedAmount amount={total} currency={baseCurrency} />}
    />
  );
}
