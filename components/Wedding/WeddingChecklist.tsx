import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {buildChecklist} from '../../lib/Domain/Wedding/checklist';
import type {
  CategoryProgress,
  ChecklistCategory,
} from '../../lib/Domain/Wedding/checklist';
import type {WeddingCategory, WeddingItem} from '../../lib/Domain/weddingItem';
import {usePullToRefresh} from '../../lib/Hooks/usePullToRefresh';
import {useWeddingItems} from '../../lib/Hooks/useRecords';
import {layout} from '../../styles/layout';
import {Card} from '../Common/Card';
import {CategoryHeader} from './CategoryHeader';
import {WeddingItemRow} from './WeddingItemRow';
import {WeddingSummary} from './WeddingSummary';

type Cell =
  | {type: 'category'; progress: CategoryProgress; isExpanded: boolean}
  | {type: 'item'; item: WeddingItem; isLast: boolean};

function listCells(
  {items, ...progress}: ChecklistCategory,
  isCollapsed: boolean,
): Cell[] {
  const visibleItems = isCollapsed ? [] : items;
  return [
    {type: 'category', progress, isExpanded: visibleItems.length > 0},
    ...visibleItems.map<Cell>((item, index) => ({
      type: 'item',
      item,
      isLast: index === items.length - 1,
    })),
  ];
}

function getCellKey(cell: Cell): string {
  return cell.type === 'item' ? cell.item.id : cell.progress.category;
}

/** Each header has its own type, because a recycled bar would animate from another category's value. */
function getCellType(cell: Cell): string {
  return cell.type === 'item' ? cell.type : cell.progress.category;
}

export function WeddingChecklist(): ReactElement {
  const navigation = useNavigation();
  const items = useWeddingItems();
  const refreshProps = usePullToRefresh();
  const [collapsedCategories, setCollapsedCategories] = useState<
    WeddingCategory[]
  >([]);
  const cells = useMemo(
    () =>
      buildChecklist(items).flatMap(group =>
        listCells(group, collapsedCategories.includes(group.category)),
      ),
    [items, collapsedCategories],
  );

  function setCollapsed(category: WeddingCategory, isCollapsed: boolean): void {
    setCollapsedCategories(categories =>
      isCollapsed
        ? [...categories, category]
        : categories.filter(other => other !== category),
    );
  }

  function renderCell(cell: Cell): ReactElement {
    if (cell.type === 'item') {
      return (
        <Card hasTopEdge={false} hasBottomEdge={cell.isLast}>
          <WeddingItemRow item={cell.item} showsCampaign />
        </Card>
      );
    }
    const {category} = cell.progress;
    return (
      <CategoryHeader
        progress={cell.progress}
        isExpanded={cell.isExpanded}
        onToggle={() => setCollapsed(category, cell.isExpanded)}
        onAdd={() => {
          setCollapsed(category, false);
          navigation.navigate('WeddingItemForm', {category});
        }}
      />
    );
  }

  return (
    <FlashList
      data={cells}
      getItemType={getCellType}
      keyExtractor={getCellKey}
      renderItem={({item}) => renderCell(item)}
      ListHeaderComponent={WeddingSummary}
      contentContainerStyle={layout.screenContent}
      maintainVisibleContentPosition={{disabled: true}}
      {...refreshProps}
    />
  );
}
