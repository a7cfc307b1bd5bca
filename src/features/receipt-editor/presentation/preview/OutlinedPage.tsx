import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/core/boxes';
import type { RenderedImage } from '@/infrastructure/services/captureServices';

import { SourceOutlineView } from './SourceOutlineView';
import { listSourceOutlines } from '../../domain/fieldStatus';
import { calculatePreviewLayout } from '../../domain/previewLayout';
import { useEditor } from '../form/useEditor';

interface OutlinedPageProps {
  page: RenderedImage;
  viewport: Size;
}

/** The part of the page that holds the recognized values, each with its outline and label. */
export function OutlinedPage({ page, viewport }: OutlinedPageProps): ReactElement {
  const { receipt, receiptText } = useEditor();
  const sourceOutlines = listSourceOutlines({
    extractedFields: receiptText.extractedFields,
    needsReview: receipt.needsReview,
  });
  const { pageBox, gutterWidth, outlines } = calculatePreviewLayout(page, sourceOutlines, viewport);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={{ flex: 1, marginHorizontal: gutterWidth, overflow: 'hidden' }}>
        <Image
          source={{ uri: page.uri }}
          cachePolicy="memory"
          style={{
            position: 'absolute',
            left: pageBox.x - gutterWidth,
            top: pageBox.y,
            width: pageBox.width,
            height: pageBox.height,
          }}
        />
      </View>
      {outlines.map((outline) => (
        <SourceOutlineView
          key={outline.fieldName}
          outline={outline}
          gutterWidth={gutterWidth}
          viewport={viewport}
        />
      ))}
    </View>
  );
}
