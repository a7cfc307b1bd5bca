import { Image } from 'expo-image';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { ScrollView } from 'react-native';

import type { RenderedPdfPage } from '@/infrastructure/services/captureServices';
import type { PdfDocumentViewProps } from '@/infrastructure/services/deviceServices';
import { useServices } from '@/infrastructure/services/useServices';

const PAGE_DIMENSION = 1600;

/** Shows the pages as images, each as soon as the dev server has rendered it. */
export function PdfDocumentView({ uri, onError }: PdfDocumentViewProps): ReactElement {
  const { documentRenderer } = useServices();
  const [pages, setPages] = useState<RenderedPdfPage[]>([]);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isMounted = true;

    async function renderPagesFrom(pageIndex: number): Promise<void> {
      const page = await documentRenderer.renderPdfPage(uri, pageIndex, PAGE_DIMENSION);
      if (!isMounted) return;
      setPages((previousPages) => [...previousPages.slice(0, pageIndex), page]);
      if (pageIndex + 1 < page.pageCount) await renderPagesFrom(pageIndex + 1);
    }

    renderPagesFrom(0).catch(reportError);
    return () => {
      isMounted = false;
    };
  }, [documentRenderer, uri]);

  return (
    <ScrollView contentContainerStyle={{ gap: 12, padding: 12 }}>
      {pages.map((page) => (
        <Image key={page.uri} source={page.uri} style={{ aspectRatio: page.width / page.height }} />
      ))}
    </ScrollView>
  );
}
