import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SectionHeader } from '@/components/screen/SectionHeader';
import { AmountText } from '@/components/text/AmountText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import type { Tone } from '@/infrastructure/theme/colors';

import type { RestorePlan } from '../data/restore/planRestore';

const ROW_ICONS = {
  receipts: 'receipt-text-outline',
  files: 'file-image-outline',
  trips: 'car-outline',
  folders: 'folder-outline',
  recurringEntries: 'repeat',
  trashedReceipts: 'trash-can-outline',
  updatedRecords: 'pencil-outline',
  undeletedRecords: 'delete-restore',
  taxSettings: 'earth',
} as const;

interface RestorePlanGroupProps {
  title: string;
  tone: Tone;
  plan: RestorePlan;
  rowNames: (keyof typeof ROW_ICONS)[];
}

/** Lists those of `rowNames` whose count is above 0. */
export function RestorePlanGroup({
  title,
  tone,
  plan,
  rowNames,
}: RestorePlanGroupProps): ReactElement | null {
  const { translate, formatNumber } = useLocalizer();
  const counts = { ...plan.mergeCounts, files: plan.neededFileHashes.size };
  const visibleRowNames = rowNames.filter((name) => counts[name] > 0);
  if (visibleRowNames.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {visibleRowNames.map((name) => (
          <ListRow
            key={name}
            accessible
            isCompact
            icon={ROW_ICONS[name]}
            tone={tone}
            title={translate(`backup.plan.rows.${name}`)}
            accessory={<AmountText isTabular>{formatNumber(counts[name])}</AmountText>}
          />
        ))}
      </ListGroup>
    </>
  );
}
