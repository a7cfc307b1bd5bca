import { StackActions, useNavigation } from '@react-navigation/native';

import type { FigureQuery } from '@/core/figureQuery';
import type { RootStackRoutes } from '@/core/routes';

/** Returns a function that opens the receipts behind a figure. */
export function useOpenFigure(): (title: string, query: FigureQuery) => void {
  const navigation = useNavigation();

  return (title, query) => {
    // The second tap of a double tap would push the screen again.
    if (!navigation.isFocused()) return;
    const params: RootStackRoutes['FigureReceipts'] = { title, query };
    // From one figure to another, `navigate` would replace the open list.
    navigation.dispatch(StackActions.push('FigureReceipts', params));
  };
}
