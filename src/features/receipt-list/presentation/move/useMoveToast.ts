import { useAsyncAction } from '@/components/forms/useAsyncAction';
import { useToast } from '@/components/overlays/useToast';
import { joinLabels } from '@/core/joinLabels';
import { type CompletedMove, undoMove } from '@/features/receipts/data/moveReceipts';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useServices } from '@/infrastructure/services/useServices';

/** Returns a function that reports a move and offers Undo. */
export function useMoveToast(): (move: CompletedMove) => void {
  const services = useServices();
  const { translate } = useLocalizer();
  const { showSuccess, showInfo } = useToast();
  const [revertMove] = useAsyncAction((move: CompletedMove) => undoMove(services, move));

  return (move) => {
    const count = move.previousReceipts.length;
    const movedLabel = translate('receiptList.move.done', { count });
    if (count === 0) return showInfo(movedLabel);

    const incomeLabel = translate('receiptList.move.newIncome', { count: move.newIncomeCount });
    showSuccess(joinLabels(movedLabel, move.newIncomeCount > 0 ? incomeLabel : null), {
      label: translate('common.undo'),
      onPress: () => revertMove(move),
    });
  };
}
