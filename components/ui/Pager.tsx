import { range } from 'd3-array';
import {
  memo,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View } from 'react-native';

import { INERT_PROPS } from '@/components/ui/Touchable';
import { clamp } from '@/lib/analysis/numeric';

export interface PagerHandle {
  turnPage(direction: -1 | 1): void;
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

interface PageProps {
  width: number;
  isCurrent: boolean;
  children: ReactNode;
}

/** An empty page does not render again when the pager turns. */
const Page = memo(function Page({ width, isCurrent, children }: PageProps) {
  return (
    <View style={{ width }} {...(!isCurrent && INERT_PROPS)}>
      {children}
    </View>
  );
});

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
  /** The page at the scroll offset. A second press can precede the scroll event of the first. */
  const targetIndexRef = useRef(pageIndex);
  /** Ahead of `pageIndex` when several scroll events precede a render. */
  const reportedIndexRef = useRef(pageIndex);

  function scrollToPage(index: number) {
    targetIndexRef.current = clamp(index, 0, pageCount - 1);
    const x = targetIndexRef.current * pageWidth;
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  function trackScroll(offsetX: number) {
    // A browser repeats its last event after 100 ms, with an offset of 0 once unmounted.
    if (!isLaidOutRef.current || !scrollViewRef.current) return;
    const index = clamp(Math.round(offsetX / pageWidth), 0, pageCount - 1);
    targetIndexRef.current = index;
    if (index === reportedIndexRef.current) return;
    reportedIndexRef.current = index;
    onPageChange(index);
  }

  useImperativeHandle(ref, () => ({
    turnPage: (direction) => scrollToPage(targetIndexRef.current + direction),
  }));

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      tabIndex={0}
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={(event) => trackScroll(event.nativeEvent.contentOffset.x)}
      onContentSizeChange={() => {
        if (!isLaidOutRef.current) scrollToPage(targetIndexRef.current);
        isLaidOutRef.current = true;
      }}
    >
      {range(pageCount).map((index) => (
        <Page key={index} width={pageWidth} isCurrent={index === pageIndex}>
          {Math.abs(index - pageIndex) <= 1 && renderPage(index)}
        </Page>
      ))}
    </ScrollView>
  );
}
