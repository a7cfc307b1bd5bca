import { StackActions, useNavigation } from '@react-navigation/native';

import type { Receipt } from '@/core/records/receipt';
import type { RootStackRoutes } from '@/core/routes';

/** Pushes a new editor, so that an editor that is already open keeps its draft. */
export function useOpenReceipt(): (receipt: Pick<Receipt, 'id'>) => void {
  const navigation = useNavigation();

  return ({ id }) => {
    const params: RootStackRoutes['ReceiptEditor'] = { receiptId: id };
    navigation.dispatch(StackActions.push('ReceiptEditor', params));
  };
}
