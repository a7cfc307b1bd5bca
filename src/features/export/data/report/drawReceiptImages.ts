import { joinLabels } from '@/core/joinLabels';
import { runSteps } from '@/core/taskControl';

import type { ReceiptImage } from './embedReceiptImages';
import { getFolderName } from '../../domain/exportContent';
import type { ExportContext } from '../../domain/exportContext';
import { formatPrintedTotal } from '../../domain/report/receiptDetails';
import type { PageFlow } from '../pdf/createPageFlow';
import { TEXT_STYLES } from '../pdf/reportStyles';
import { BLOCK_GAP, drawParagraph } from '../pdf/textBlocks';

function drawCaption(flow: PageFlow, context: ExportContext, receiptImage: ReceiptImage): void {
  const { getText, localizer } = context;
  const { entry, pageIndex, pageCount } = receiptImage;
  const { receipt } = entry;
  const title = joinLabels(
    `${getText('dataExport.columns.number')} ${entry.number}`,
    receipt.merchant,
  );
  const pageNote = localizer.translate('dataExport.report.page', {
    page: pageIndex + 1,
    pageCount,
  });
  const subtitle = joinLabels(
    receipt.date,
    formatPrintedTotal(receipt, localizer),
    getFolderName(context, receipt),
    pageCount > 1 ? pageNote : null,
  );

  drawParagraph(flow, title, TEXT_STYLES.subheading);
  drawParagraph(flow, subtitle, TEXT_STYLES.secondary);
  flow.y += BLOCK_GAP;
}

/** Draws each image on a page of its own, under the number of its receipt. */
export function drawReceiptImages(
  flow: PageFlow,
  { images, context }: { images: readonly ReceiptImage[]; context: ExportContext },
  signal: AbortSignal,
): Promise<void> {
  const { x, y, width, height } = flow.contentBox;
  return runSteps(images, signal, (receiptImage) => {
    flow.startPage();
    drawCaption(flow, context, receiptImage);
    flow.canvas.drawImage(receiptImage.image, { x, y: flow.y, width, height: y + height - flow.y });
  });
}
