import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListX from 'lucide-react-native/icons/list-x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatInteger } from '../../../domain/amountFormat';
import type { ImportProblem, PreviewLot } from '../../../domain/import/preview';
import type { AmountUnit } from '../../../domain/schemas/auction';
import { StateMessage } from '../../components/Feedback/StateMessage';
import { SegmentedTabs } from '../../components/Input/SegmentedTabs';
import { CardRow } from '../../components/Layout/CardRow';
import { PreviewLotRow, ProblemRow } from './PreviewRows';
import type { PreviewState } from './useImportPreview';

const TABS = ['Ready', 'Repeats', 'Problems'] as const;
type Tab = (typeof TABS)[number];
type PreviewItem = PreviewLot | ImportProblem;

const EMPTY_STATES = {
  Ready: {
    icon: ListX,
    title: 'Nothing to add yet',
    message: 'See Problems for the cause, or choose other columns.',
  },
  Repeats: {
    icon: CircleCheck,
    title: 'No repeated names',
    message: 'Each name is new to this auction and is listed once.',
  },
  Problems: { icon: CircleCheck, title: 'No problems', message: 'Every row could be read.' },
};

interface PreviewListProps {
  preview: PreviewState;
  defaultBasePrice: number | null;
  unit: AmountUnit;
  /** Scrolls with the list, above its tabs. */
  header: ReactNode;
}

export function PreviewList({ preview, defaultBasePrice, unit, header }: PreviewListProps) {
  const { lots, problems, repeatNotes } = preview;
  const [tab, setTab] = useState<Tab>(lots.length > 0 ? 'Ready' : 'Problems');
  const itemsByTab: Record<Tab, PreviewItem[]> = {
    Ready: lots,
    Repeats: lots.filter(lot => repeatNotes.has(lot)),
    Problems: problems,
  };
  const items = itemsByTab[tab];

  return (
    <FlashList
      data={items}
      keyExtractor={(_item, index) => `${tab}-${index}`}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-4 px-gutter pb-3 pt-1">
          {header}
          <SegmentedTabs<Tab>
            options={TABS.map(value => ({
              value,
              label: `${value} ${formatInteger(itemsByTab[value].length)}`,
            }))}
            value={tab}
            onChange={setTab}
          />
        </View>
      }
      ListEmptyComponent={<StateMessage {...EMPTY_STATES[tab]} />}
      renderItem={({ item, index }) => (
        <View className="px-gutter">
          <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
            {'message' in item ? (
              <ProblemRow problem={item} />
            ) : (
              <PreviewLotRow
                lot={item}
                defaultBasePrice={defaultBasePrice}
                unit={unit}
                repeatNote={repeatNotes.get(item)}
              />
            )}
          </CardRow>
        </View>
      )}
    />
  );
}
