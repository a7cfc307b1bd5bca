import type { ReactElement } from 'react';

import { CenteredMessage } from '@/components/feedback/CenteredMessage';
import { IconTile } from '@/components/icons/IconTile';
import { Column } from '@/components/layout/Column';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

export const PROBLEM_ICONS = {
  fileMissing: 'cellphone-link',
  unrenderable: 'file-alert-outline',
} as const;

export function DocumentProblem({ kind }: { kind: keyof typeof PROBLEM_ICONS }): ReactElement {
  const { translate } = useLocalizer();

  return (
    <Column flex={1} gap={16} align="center" justify="center" style={{ padding: 24 }}>
      <IconTile icon={PROBLEM_ICONS[kind]} tone="neutral" size={56} />
      <CenteredMessage
        title={translate(`editor.problems.${kind}.title`)}
        message={translate(`editor.problems.${kind}.message`)}
      />
    </Column>
  );
}
