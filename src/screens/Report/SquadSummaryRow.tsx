import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import type { Squad } from '../../../domain/report/buildReport';
import type { Auction } from '../../../domain/schemas/auction';
import { ActionButton } from '../../components/Button/ActionButton';
import { AppText } from '../../components/Text/AppText';
import { describeSquad } from './reportWording';

interface SquadSummaryRowProps {
  auction: Auction;
  squad: Squad;
  onShare(squad: Squad): void;
}

export function SquadSummaryRow({ auction, squad, onShare }: SquadSummaryRowProps) {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-2 py-2">
      <AppText variant="caption" tone="textSubtle">
        {describeSquad(squad, auction)}
      </AppText>
      {squad.sales.length > 0 && (
        <ActionButton
          label="Share"
          accessibilityLabel={`Share the squad of ${squad.team.name}`}
          icon={Share}
          variant="secondary"
          size="compact"
          onPress={() => onShare(squad)}
        />
      )}
    </View>
  );
}
