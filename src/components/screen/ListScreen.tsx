import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { SCROLL_CONTENT_STYLE, useScreenScroll } from './useScreenScroll';
import { ListCell } from '../lists/ListCell';

/** FlashList's default would scroll a new first row out of view. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

interface ListScreenProps<TItem> extends Omit<ScreenFrameProps, 'children'>, FlashListProps<TItem> {
  /** Replaces the list, including its `ListHeaderComponent`, while `data` is empty. */
  emptyState?: ReactNode;
  listRef?: Ref<FlashListRef<TItem>>;
}

export function ListScreen<TItem>({
  header,
  footer,
  isFullWidth,
  emptyState,
  listRef,
  onScroll,
  ...listProps
}: ListScreenProps<TItem>): ReactElement {
  const { isScrolled, contentPadding, scrollProps } = useScreenScroll({
    hasFooter: Boolean(footer),
    onScroll,
  });
  const isEmpty = Boolean(emptyState) && !listProps.data?.length;

  return (
    <ScreenFrame
      header={header}
      footer={footer}
      isFullWidth={isFullWidth}
      isScrolled={isScrolled && !isEmpty}
    >
      {isEmpty ? (
        <ScrollView {...scrollProps} contentContainerStyle={[SCROLL_CONTENT_STYLE, contentPadding]}>
          {emptyState}
        </ScrollView>
      ) : (
        <FlashList
          CellRendererComponent={ListCell}
          {...scrollProps}
          ref={listRef}
          contentContainerStyle={contentPadding}
          maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
          {...listProps}
        />
      )}
    </ScreenFrame>
  );
}
