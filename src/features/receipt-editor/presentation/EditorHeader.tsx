import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/layout/Row';
import { HeaderRow } from '@/components/screen/HeaderRow';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { AppText } from '@/components/text/AppText';
import { DeleteReceiptsSheet } from '@/features/receipts/presentation/DeleteReceiptsSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { useEditor } from './form/useEditor';
import { ShareButton } from './ShareButton';
import type { InboxPosition } from '../domain/getInboxPosition';

interface EditorHeaderProps {
  isNewEntry: boolean;
  position: InboxPosition | null;
  onClose?: () => void;
  onDeleted: () => void;
}

function ReceiptActions({ onDeleted }: Pick<EditorHeaderProps, 'onDeleted'>): ReactElement {
  const { translate } = useLocalizer();
  const { receipt } = useEditor();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {receipt.fileHash !== null && <ShareButton receipt={receipt} />}
      <IconButton
        icon="trash-can-outline"
        label={translate('editor.delete')}
        onPress={() => setIsSheetVisible(true)}
      />
      <DeleteReceiptsSheet
        isVisible={isSheetVisible}
        receiptIds={[receipt.id]}
        onClose={() => setIsSheetVisible(false)}
        onDeleted={onDeleted}
      />
    </>
  );
}

export function EditorHeader({
  isNewEntry,
  position,
  onClose,
  onDeleted,
}: EditorHeaderProps): ReactElement {
  const { translate, formatNumber } = useLocalizer();
  const { isStacked } = useLayout();
  if (isNewEntry) return <ScreenHeader title={translate('editor.titles.new')} onClose={onClose} />;

  // Large text leaves room for the short title only.
  const title = translate(position && !isStacked ? 'editor.titles.inbox' : 'editor.titles.filed');
  const subtitle =
    position && position.receiptCount > 1
      ? translate('editor.position', {
          number: formatNumber(position.index + 1),
          total: formatNumber(position.receiptCount),
        })
      : undefined;
  const actions = <ReceiptActions onDeleted={onDeleted} />;

  if (onClose) {
    return <ScreenHeader title={title} subtitle={subtitle} onClose={onClose} actions={actions} />;
  }
  return (
    <HeaderRow>
      <Row flex={1} gap={8} align="baseline" isWrapping>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </Row>
      {actions}
    </HeaderRow>
  );
}
