import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ModalSheet } from '@/components/sheets/ModalSheet';
import { useLocalizer } from '@/infrastructure/localization/useLocalizer';
import { useLayout } from '@/infrastructure/theme/useLayout';

import { PurchaseActions } from './PurchaseActions';
import { PurchaseBanner } from './PurchaseBanner';
import { PurchaseOffer } from './PurchaseOffer';
import { useProStore } from './useProStore';

export function PurchaseSheet(): ReactElement {
  const { translate } = useLocalizer();
  const store = useProStore();
  const isVisible = useStore(store, (state) => state.deferredAction !== null);
  const closeSheet = useStore(store, (state) => state.discardDeferredAction);
  // At a large font scale a fixed footer would fill the sheet, so it scrolls with the offer.
  const { isStacked } = useLayout();
  const footer = (
    <>
      <PurchaseBanner store={store} />
      <PurchaseActions store={store} />
    </>
  );

  return (
    <ModalSheet
      isVisible={isVisible}
      onClose={closeSheet}
      accessibilityLabel={translate('pro.name')}
      footer={!isStacked && footer}
    >
      <PurchaseOffer onClose={closeSheet} />
      {isStacked && footer}
    </ModalSheet>
  );
}
