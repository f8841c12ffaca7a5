import {FlashList} from '@shopify/flash-list';
import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useMemo, useRef} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {usePullToRefresh} from '../../lib/Hooks/usePullToRefresh';
import {layout} from '../../styles/layout';
import {Card} from './Card';
import {SectionHeader} from './SectionHeader';

export interface ListSection<Item> {
  key: string;
  title?: string;
  items: Item[];
}

interface SectionedListProps<Item> {
  /** A section without items is not shown. */
  sections: ListSection<Item>[];
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  emptyState?: ReactElement;
  /** Leaves room to scroll the last row clear of buttons that float over the list. */
  hasFloatingButtons?: boolean;
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: unknown;
}

type Cell<Item> =
  | {type: 'title'; sectionKey: string; title: string}
  | {type: 'item'; item: Item; isFirst: boolean; isLast: boolean};

function toCells<Item>({key, title, items}: ListSection<Item>): Cell<Item>[] {
  const cells = items.map<Cell<Item>>((item, index) => ({
    type: 'item',
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  if (title && items.length > 0) {
    cells.unshift({type: 'title', sectionKey: key, title});
  }
  return cells;
}

// By default FlashList keeps the first visible row in place, which hides rows added above it.
const SCROLL_ANCHORING = {disabled: true};

/** A virtualised list that draws each section as one card and syncs on pull-to-refresh. */
export function SectionedList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  emptyState,
  hasFloatingButtons = false,
  scrollResetKey,
}: SectionedListProps<Item>): ReactElement {
  const cells = useMemo(() => sections.flatMap(toCells), [sections]);
  const refreshProps = usePullToRefresh();
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={cells}
      getItemType={cell => cell.type}
      keyExtractor={cell =>
        cell.type === 'title' ? cell.sectionKey : getItemKey(cell.item)
      }
      renderItem={({item: cell}) =>
        cell.type === 'title' ? (
          <SectionHeader title={cell.title} />
        ) : (
          <Card hasTopEdge={cell.isFirst} hasBottomEdge={cell.isLast}>
            {renderItem(cell.item)}
          </Card>
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={
        hasFloatingButtons ? styles.aboveButtons : layout.screenContent
      }
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  aboveButtons: {...layout.screenContent, paddingBottom: 88},
});
