import { type RefObject, useRef, useState } from 'react';
import { type ScrollViewProps, useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLLAPSED_PREVIEW_HEIGHT, usePreviewHeight } from './preview/usePreviewHeight';

/** The height of the action bar with its destination row, above the safe area. */
const FOOTER_HEIGHT = 110;

interface EditorScroll {
  isPreviewCollapsed: boolean;
  isFolderFieldReached: boolean;
  folderFieldRef: RefObject<View | null>;
  handleScroll: NonNullable<ScrollViewProps['onScroll']>;
  /** Call when the content above the folder field changes its height. */
  measureFolderField: () => void;
}

export function useEditorScroll(): EditorScroll {
  const footerTop = useWindowDimensions().height - useSafeAreaInsets().bottom - FOOTER_HEIGHT;
  const collapseOffset = usePreviewHeight() - COLLAPSED_PREVIEW_HEIGHT;
  const folderFieldRef = useRef<View>(null);
  const [isPreviewCollapsed, setIsPreviewCollapsed] = useState(false);
  const [isFolderFieldReached, setIsFolderFieldReached] = useState(false);

  function measureFolderField(): void {
    folderFieldRef.current?.measureInWindow((_x, y, _width, height) =>
      setIsFolderFieldReached(y + height <= footerTop),
    );
  }

  return {
    isPreviewCollapsed,
    isFolderFieldReached,
    folderFieldRef,
    measureFolderField,
    handleScroll: (event) => {
      setIsPreviewCollapsed(event.nativeEvent.contentOffset.y >= collapseOffset);
      measureFolderField();
    },
  };
}
