import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// FlashList throws on a layout event for an index that its data no longer has (Shopify/flash-list#2291).
// Such an event belongs to a cell that has since moved or unmounted, so only the latest handler is called.
function ListCell({ onLayout, index, ...viewProps }) {
  const listContext = useFlashListContext();
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  function handleLayout(event) {
    // FlashList drops layouts while it renders, which for a deferred value is long before the commit.
    const list = listContext?.getRef();
    if (list && !list.getLayout(index)) return;
    onLayoutRef.current?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** A FlashList whose `data` may shrink at any time. */
export function VirtualList(listProps) {
  return <FlashList CellRendererComponent={ListCell} {...listProps} />;
}
