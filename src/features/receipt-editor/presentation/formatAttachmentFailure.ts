import type { Translate } from '@/infrastructure/localization/createLocalizer';

import type { AttachmentFailureReason } from '../data/pickAttachment';

export function formatAttachmentFailure(
  reason: AttachmentFailureReason,
  translate: Translate,
): string {
  switch (reason) {
    case 'cameraDenied':
    case 'multipleFiles':
    case 'receiptChanged':
      return translate(`editor.attachment.errors.${reason}`);
    default: {
      const title = translate(`capture.failures.${reason}.title`);
      return `${title}. ${translate(`capture.failures.${reason}.message`)}`;
    }
  }
}
