import { act, render, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import * as fc from 'fast-check';
import { ScrollView, Text, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ListCell } from '@/app/log/ListCell';
import { PagedList } from '@/app/log/PagedList';

const ROW_HEIGHT = 100;
const LIST_HEIGHT = 800;

// Jest has no layout engine. The library's own `jestSetup` mocks the same module.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const createMeasure = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: createMeasure(800),
    measureFirstChildLayout: createMeasure(0),
    measureItemLayout: createMeasure(100),
  };
});
jest.useFakeTimers();

const createList = (ids: number[]) => (
  <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
    <PagedList
      query={{ data: { pages: [ids] } }}
      getKey={String}
      renderItem={(id) => <Text>{id}</Text>}
    />
  </SafeAreaInsetsContext>
);

function scrollToOffset(y: number) {
  const { onScroll } = screen.UNSAFE_getByType(ScrollView).props;
  act(() => onScroll({ nativeEvent: { contentOffset: { x: 0, y } } }));
}

it('renders the visible items after any scroll, change of data and late layout event', () => {
  const step = fc.record({
    firstId: fc.nat(20),
    itemCount: fc.oneof(fc.nat(12), fc.nat(300)),
    offsetY: fc.nat(30_000),
    hasScrollEnded: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 4, maxLength: 8 }), (steps) => {
      render(createList([]));
      for (const { firstId, itemCount, offsetY, hasScrollEnded } of steps) {
        const staleHandlers = screen
          .UNSAFE_queryAllByType(ListCell)
          .map((cell) => cell.findByType(View).props.onLayout);
        const ids = range(firstId, firstId + itemCount);
        screen.rerender(createList(ids));
        const layout = { width: 400, height: ROW_HEIGHT };
        act(() =>
          staleHandlers.forEach((handler) =>
            handler({ nativeEvent: { layout } }),
          ),
        );

        const maxOffsetY = Math.max(0, itemCount * ROW_HEIGHT - LIST_HEIGHT);
        const y = Math.min(offsetY, maxOffsetY);
        scrollToOffset(y);
        if (hasScrollEnded) act(() => jest.runOnlyPendingTimers());

        const renderedIds = screen
          .queryAllByText(/\d/)
          .map(({ props }) => props.children);
        const visibleIds = ids.slice(
          Math.floor(y / ROW_HEIGHT),
          Math.ceil((y + LIST_HEIGHT) / ROW_HEIGHT),
        );
        // During a scroll, the list renders the rows ahead of it.
        if (hasScrollEnded)
          expect(renderedIds).toEqual(expect.arrayContaining(visibleIds));
        expect(ids).toEqual(expect.arrayContaining(renderedIds));
        expect(new Set(renderedIds).size).toBe(renderedIds.length);
      }
      screen.unmount();
    }),
    { seed: 1, numRuns: 10 },
  );
});
