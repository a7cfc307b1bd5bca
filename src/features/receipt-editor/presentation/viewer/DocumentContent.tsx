import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import type { Receipt } from '@/core/records/receipt';
import { usePreview } from '@/features/receipts/presentation/usePreview';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';
import { SPACING } from '@/infrastructure/theme/metrics';
import { selectColor } from '@/infrastructure/theme/selectColor';

import { DocumentProblem } from './DocumentProblem';
import { InvoiceView } from './InvoiceView';
import { ZoomableImage } from './ZoomableImage';
import { loadDocument, type ViewableDocument } from '../../data/loadDocument';

function LoadingIndicator(): ReactElement {
  const { translate } = useLocalizer();
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      aria-label={translate('common.loading')}
      color={colors.textSecondary}
      style={{ flex: 1 }}
    />
  );
}

function ImageContent({ receipt }: { receipt: Receipt }): ReactElement {
  const preview = usePreview(receipt, 'page');

  if (!preview) return <LoadingIndicator />;
  if (preview.kind !== 'ready') return <DocumentProblem kind={preview.kind} />;
  return (
    <Backdrop>
      <ZoomableImage image={preview} />
    </Backdrop>
  );
}

export function DocumentContent({ receipt }: { receipt: Receipt }): ReactElement {
  const services = useServices();
  const { PdfDocumentView } = services;
  const { fileHash, fileType } = receipt;
  const [content, setContent] = useState<ViewableDocument | null>(null);

  useEffect(() => {
    void loadDocument(services, { fileHash, fileType }).then(setContent);
  }, [services, fileHash, fileType]);

  if (!content) return <LoadingIndicator />;
  switch (content.kind) {
    case 'image':
      return <ImageContent receipt={receipt} />;
    case 'invoice':
      return <InvoiceView invoice={content.invoice} />;
    case 'pdf':
      return (
        <Backdrop>
          <PdfDocumentView uri={content.uri} onError={() => setContent({ kind: 'unrenderable' })} />
        </Backdrop>
      );
    default:
      return <DocumentProblem kind={content.kind} />;
  }
}

const Backdrop = styled.View`
  flex: 1;
  margin-top: ${SPACING.cardGap}px;
  background-color: ${selectColor('previewBackground')};
  overflow: hidden;
`;
