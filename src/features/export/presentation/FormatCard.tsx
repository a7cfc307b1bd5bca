import type { ReactElement } from 'react';

import { IconTile } from '@/components/icons/IconTile';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { OptionCard } from '@/components/selection/OptionCard';
import { SelectionMark } from '@/components/selection/SelectionMark';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { ExportFormat } from '../domain/exportOptions';

const FORMAT_ICONS = { zip: 'folder-zip-outline', pdf: 'file-chart-outline' } as const;

interface FormatCardProps {
  format: ExportFormat;
  isSelected: boolean;
  onSelect: () => void;
}

export function FormatCard({ format, isSelected, onSelect }: FormatCardProps): ReactElement {
  const { translate } = useLocalizer();
  const name = translate(`dataExport.formats.${format}.name`);

  return (
    <OptionCard label={name} isSelected={isSelected} onSelect={onSelect}>
      <Column gap={8} style={{ padding: 2 }}>
        <Row justify="space-between" align="flex-start">
          <IconTile icon={FORMAT_ICONS[format]} tone={isSelected ? 'accent' : 'neutral'} />
          <SelectionMark kind="radio" isChecked={isSelected} />
        </Row>
        <Column gap={2}>
          <AppText weight={600}>{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {translate(`dataExport.formats.${format}.description`)}
          </AppText>
        </Column>
      </Column>
    </OptionCard>
  );
}
