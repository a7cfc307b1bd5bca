import { type RefObject, useRef, useState } from 'react';
import { type ScrollViewProps, useWindowDimensions, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLLAPSED_PREVIEW_HEIGHT, usePreviewHeight } from './preview/usePreviewHeight';

/** The height of the action bar with its destination row, above the safe area. */
const FOOTER_HEIGHT = 110;
const UPPER_FIELD_NAMES = ['merchant', 'grossAmount', 'manualRate', 'vatLines'];

interface EditorScroll {
  isPreviewCollapsed: boolean;
  isFolderFieldReached: boolean;
  folderFieldRef: RefObject<View | null>;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  handleScroll: NonNullable<ScrollViewProps['onScroll']>;
  /** Call when the content above the folder field changes its height. */
  measureFolderField: () => void;
  scrollToFields: (fieldNames: readonly string[]) => void;
}

export function useEditorScroll(): EditorScroll {
  const footerTop = useWindowDimensions().height - useSafeAreaInsets().bottom - FOOTER_HEIGHT;
  const collapseOffset = usePreviewHeight() - COLLAPSED_PREVIEW_HEIGHT;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const folderFieldRef = useRef<View>(null);
  const [isPreviewCollapsed, setIsPreviewCollapsed] = useState(false);
  const [isFolderFieldReached, setIsFolderFieldReached] = useState(false);

  function measureFolderField(): void {
    folderFieldRef.current?.measureInWindow((_x, y, _width, height) =>
      setIsFolderFieldReached(y + height <= footerTop),
    );
  }

  function scrollToFields(fieldNames: readonly string[]): void {
    const hasUpperField = fieldNames.some((name) => UPPER_FIELD_NAMES.includes(name));
    if (hasUpperField) scrollRef.current?.scrollTo({ y: 0, animated: false });
    else scrollRef.current?.scrollToEnd({ animated: false });
  }

  return {
    isPreviewCollapsed,
    isFolderFieldReached,
    folderFieldRef,
    scrollRef,
    measureFolderField,
    scrollToFields,
    handleScroll: (event) => {
      setIsPreviewCollapsed(event.nativeEvent.contentOffset.y >= collapseOffset);
      measureFolderField();
    },
  };
}
