import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { AppText } from '@/components/text/AppText';
import { joinLabels } from '@/core/joinLabels';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import type { FileProblems } from '../domain/exportContent';

const MAX_LISTED_PROBLEM_COUNT = 3;

export function FileProblemList({ fileProblems }: { fileProblems: FileProblems }): ReactElement {
  const { translate, formatDayAndMonth } = useLocalizer();
  const problems = [...fileProblems];

  return (
    <>
      <ListGroup>
        {problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map(([{ receipt }, problem]) => (
          <ListRow
            key={receipt.id}
            isCompact
            isTruncated
            title={receipt.merchant ?? translate('receipts.untitled')}
            subtitle={joinLabels(
              receipt.date && formatDayAndMonth(receipt.date),
              translate(`dataExport.fileProblems.${problem}`),
            )}
          />
        ))}
      </ListGroup>
      {problems.length > MAX_LISTED_PROBLEM_COUNT && (
        <AppText variant="caption" color="textSecondary" align="center">
          {translate('dataExport.ready.moreProblems')}
        </AppText>
      )}
    </>
  );
}
