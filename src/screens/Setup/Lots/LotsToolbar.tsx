import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import type { Auction } from '../../../../domain/schemas/auction';
import type { AuctionFormat } from '../../../../domain/schemas/lot';
import { FORMAT_ICONS } from '../../../components/Auction/FormatIcon';
import { ActionButton } from '../../../components/Button/ActionButton';
import { StateMessage } from '../../../components/Feedback/StateMessage';
import { ScreenBody } from '../../../components/Layout/Screen';
import { LotListMenu } from './LotListMenu';

const WORDING: Record<AuctionFormat, { addLabel: string; title: string; message: string }> = {
  player: {
    addLabel: 'Add player',
    title: 'Who is up for auction?',
    message: 'Paste a list from a chat or a spreadsheet, pick a file, or add players one by one.',
  },
  team: {
    addLabel: 'Add team',
    title: 'Which teams are for sale?',
    message: 'Paste a list of the teams or pairs that people will bid on, or add them one by one.',
  },
  number: {
    addLabel: 'Add numbers',
    title: 'How many numbers?',
    message: 'Give a count and a base price. The numbers are drawn in random order.',
  },
};

interface AddLotsActions {
  auction: Auction;
  onAdd(): void;
  onImport(): void;
}

export function EmptyLots({ auction: { format }, onAdd, onImport }: AddLotsActions) {
  const { addLabel, title, message } = WORDING[format];
  const canImport = format !== 'number';
  return (
    <ScreenBody>
      <StateMessage icon={FORMAT_ICONS[format]} title={title} message={message}>
        {canImport && <ActionButton label="Import list" icon={ClipboardPaste} onPress={onImport} />}
        <ActionButton
          label={addLabel}
          icon={Plus}
          variant={canImport ? 'secondary' : 'primary'}
          onPress={onAdd}
        />
      </StateMessage>
    </ScreenBody>
  );
}

export function LotsToolbar({ auction, onAdd, onImport }: AddLotsActions) {
  const buttonProps = { variant: 'secondary', size: 'compact', className: 'flex-1' } as const;
  return (
    <View className="flex-row items-center gap-2">
      <ActionButton
        {...buttonProps}
        label={WORDING[auction.format].addLabel}
        icon={Plus}
        onPress={onAdd}
      />
      {auction.format !== 'number' && (
        <ActionButton
          {...buttonProps}
          label="Import list"
          icon={ClipboardPaste}
          onPress={onImport}
        />
      )}
      <LotListMenu auction={auction} />
    </View>
  );
}
