import type { ReactElement } from 'react';

import { Icon } from '@/components/icons/Icon';
import { ListRow } from '@/components/lists/ListRow';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

const CHECKS = {
  files: { icon: 'file-image-outline', findingTone: 'warning' },
  records: { icon: 'database-outline', findingTone: 'error' },
  unreferencedFiles: { icon: 'inbox-arrow-down-outline', findingTone: 'accent' },
} as const;

interface CheckRowProps {
  name: keyof typeof CHECKS;
  /** Undefined until the check has run. */
  findingCount?: number;
  onOpenFindings?: () => void;
}

export function CheckRow({ name, findingCount, onOpenFindings }: CheckRowProps): ReactElement {
  const { translate } = useLocalizer();
  const { icon, findingTone } = CHECKS[name];
  const rowProps = { icon, title: translate(`dataCheck.checks.${name}.title`), accessible: true };

  if (findingCount === undefined) {
    return (
      <ListRow
        {...rowProps}
        tone="neutral"
        subtitle={translate(`dataCheck.checks.${name}.unchecked`)}
      />
    );
  }
  if (findingCount === 0) {
    return (
      <ListRow
        {...rowProps}
        tone="success"
        subtitle={translate(`dataCheck.checks.${name}.passed`)}
        accessory={<Icon name="check" color="successText" />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      tone={findingTone}
      subtitle={translate(`dataCheck.checks.${name}.found`, { count: findingCount })}
      hasChevron={onOpenFindings !== undefined}
      onPress={onOpenFindings}
    />
  );
}
