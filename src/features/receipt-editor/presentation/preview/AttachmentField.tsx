import { type ReactElement, useState } from 'react';

import { FieldButton } from '@/components/forms/FieldButton';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import type { IconName } from '@/core/iconName';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';

import { useAttachment } from './useAttachment';
import type { AttachmentSource } from '../../data/pickAttachment';

const SOURCES: readonly { source: AttachmentSource; icon: IconName }[] = [
  { source: 'camera', icon: 'line-scan' },
  { source: 'photos', icon: 'image-outline' },
  { source: 'files', icon: 'file-document-outline' },
];

export function AttachmentField(): ReactElement {
  const { translate } = useLocalizer();
  const { attachment, chooseAttachment, removeAttachment } = useAttachment();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = translate('editor.attachment.title');

  function selectSource(source: AttachmentSource): void {
    setIsSheetVisible(false);
    chooseAttachment(source);
  }

  return (
    <>
      <ListGroup>
        {attachment ? (
          <ListRow
            isTruncated
            icon="file-check-outline"
            tone="success"
            title={attachment.name}
            subtitle={translate('editor.attachment.pending')}
            accessory={
              <FieldButton
                icon="close"
                label={translate('editor.attachment.remove')}
                onPress={removeAttachment}
              />
            }
          />
        ) : (
          <ListRow
            hasChevron
            icon="paperclip"
            title={title}
            subtitle={translate('editor.attachment.hint')}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListGroup>
      <ModalSheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <ListGroup>
          {SOURCES.map(({ source, icon }) => (
            <ListRow
              key={source}
              hasChevron
              icon={icon}
              title={translate(`editor.attachment.sources.${source}`)}
              onPress={() => selectSource(source)}
            />
          ))}
        </ListGroup>
      </ModalSheet>
    </>
  );
}
