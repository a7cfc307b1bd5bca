import { type ReactElement, useState } from 'react';

import { EditorSession, type EditorSessionProps } from './EditorSession';

/** The editor as a pane with its own header and action bar. A new `receiptId` resets its form. */
export function ReceiptEditor({ onDone, ...sessionProps }: EditorSessionProps): ReactElement {
  const [completionCount, setCompletionCount] = useState(0);

  function completeSession(nextReceiptId: string | null): void {
    // An embedded editor stays mounted, and continues with an unedited form.
    if (!sessionProps.onClose) setCompletionCount(completionCount + 1);
    onDone(nextReceiptId);
  }

  return (
    <EditorSession
      key={`${sessionProps.receiptId}/${completionCount}`}
      {...sessionProps}
      onDone={completeSession}
    />
  );
}
