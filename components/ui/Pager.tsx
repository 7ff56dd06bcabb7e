import { range } from 'd3-array';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { INERT_PROPS } from '@/components/ui/Touchable';
import { clamp } from '@/lib/analysis/numeric';

export interface PagerHandle {
  turnToPage(index: number): void;
}

interface PagerProps {
  ref: Ref<PagerHandle>;
  pageWidth: number;
  pageCount: number;
  pageIndex: number;
  onPageChange(index: number): void;
  /** Called for the current page and its neighbours. */
  renderPage(index: number): ReactNode;
}

/**
 * Pages that a swipe turns. Another `pageWidth` or `pageCount` moves every page, and needs a new `key`.
 * Not a FlatList: a browser snaps to the start of a child, which there can be the spacer for many pages.
 */
export function Pager({
  ref,
  pageWidth,
  pageCount,
  pageIndex,
  onPageChange,
  renderPage,
}: PagerProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const isLaidOutRef = useRef(false);
  /** Ahead of `pageIndex` when several scroll events arrive before a render. */
  const latestIndexRef = useRef(pageIndex);

  function reportPage(index: number) {
    if (index === latestIndexRef.current) return;
    latestIndexRef.current = index;
    onPageChange(index);
  }

  function turnToPage(index: number) {
    reportPage(index);
    scrollViewRef.current?.scrollTo({ x: index * pageWidth, animated: false });
  }

  useImperativeHandle(ref, () => ({ turnToPage }));

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      tabIndex={0}
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        // A browser repeats its last event after 100 ms, with an offset of 0 once unmounted.
        if (!isLaidOutRef.current || !scrollViewRef.current) return;
        const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
        reportPage(clamp(index, 0, pageCount - 1));
      }}
      onContentSizeChange={() => {
        if (!isLaidOutRef.current) turnToPage(latestIndexRef.current);
        isLaidOutRef.current = true;
      }}
    >
      {range(pageCount).map((index) => (
        <View
          key={index}
          style={{ width: pageWidth }}
          {...(index !== pageIndex && INERT_PROPS)}
        >
          {Math.abs(index - pageIndex) <= 1 && renderPage(index)}
        </View>
      ))}
    </ScrollView>
  );
}
