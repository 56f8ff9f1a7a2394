import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// FlashList would otherwise keep the old first row in view when the order or the results change.
const NO_POSITION_TRACKING = { disabled: true };

// FlashList throws on a layout event for an index that its data no longer has (Shopify/flash-list#2291).
// Such an event belongs to a cell that has since moved or unmounted, so only the latest handler is called.
function ListCell({ onLayout, index, ...viewProps }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/**
 * A FlashList whose `data` may shrink. `data` must not come from a transition or a deferred value:
 * FlashList drops layouts while it renders, and throws if that render is interrupted.
 */
export function VirtualList(listProps) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={NO_POSITION_TRACKING}
      {...listProps}
    />
  );
}
