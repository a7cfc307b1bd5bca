import type { ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { usePreview } from '@/features/receipts/presentation/usePreview';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { AttachmentField } from './AttachmentField';
import { DocumentBar } from './DocumentBar';
import { PagePreview } from './PagePreview';
import { getPreviewPageIndex } from '../../domain/fieldStatus';
import { useEditor } from '../form/useEditor';
import { PROBLEM_ICONS } from '../viewer/DocumentProblem';

export function DocumentPreview(): ReactElement {
  const { translate } = useLocalizer();
  const { receipt, receiptText } = useEditor();
  const pageIndex = getPreviewPageIndex(receiptText.extractedFields);
  const preview = usePreview(receipt, 'page', pageIndex);

  if (receipt.fileHash === null) return <AttachmentField />;
  if (receipt.fileType === 'xml' && preview?.kind !== 'fileMissing') {
    return (
      <DocumentBar
        title={translate('editor.invoice.title')}
        subtitle={translate('editor.invoice.hint')}
      />
    );
  }
  if (preview === null || preview.kind === 'ready') {
    return <PagePreview page={preview} pageIndex={pageIndex} />;
  }
  return (
    <ListGroup>
      <ListRow
        icon={PROBLEM_ICONS[preview.kind]}
        tone="neutral"
        title={translate(`editor.problems.${preview.kind}.title`)}
        subtitle={translate(`editor.problems.${preview.kind}.message`)}
      />
    </ListGroup>
  );
}
