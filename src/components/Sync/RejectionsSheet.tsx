import { useState } from 'react';
import { View } from 'react-native';
import type { Lot } from '../../../domain/schemas/lot';
import { dismissRejections } from '../../store/actions/dismissRejections';
import { useAppDispatch, useAuctionSelector } from '../../store/hooks';
import { selectAuction } from '../../store/selectors/auctionSelectors';
import type { RejectionGroup } from '../../store/selectors/rejectionSelectors';
import { ActionButton } from '../Button/ActionButton';
import { SaleSheet } from '../HostTools/SaleSheet';
import { Sheet } from '../Sheet/Sheet';
import { RejectionCard } from './RejectionCard';

const PAGE_SIZE = 20;

function CorrectionSheet({ lot, onClose }: { lot: Lot; onClose(): void }) {
  const auction = useAuctionSelector(selectAuction, lot.auctionId);
  return auction && <SaleSheet auction={auction} lot={lot} onClose={onClose} />;
}

export function RejectionsSheet({
  groups,
  onClose,
}: {
  groups: RejectionGroup[];
  onClose(): void;
}) {
  const dispatch = useAppDispatch();
  const [selectedLot, setSelectedLot] = useState<Lot | null>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (selectedLot)
    return <CorrectionSheet lot={selectedLot} onClose={() => setSelectedLot(null)} />;
  return (
    <Sheet
      title="Changes to review"
      subtitle="These didn't go through as entered"
      onClose={onClose}
    >
      <View className="gap-3">
        {groups.slice(0, visibleCount).map(group => (
          <RejectionCard
            key={group.key}
            group={group}
            onCorrect={setSelectedLot}
            onDismiss={() => dispatch(dismissRejections([group]))}
          />
        ))}
      </View>
      {groups.length > visibleCount && (
        <ActionButton
          label="Show more"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {groups.length > 1 && groups.length <= visibleCount && (
        <ActionButton
          label="Dismiss all"
          variant="secondary"
          onPress={() => dispatch(dismissRejections(groups))}
        />
      )}
    </Sheet>
  );
}
