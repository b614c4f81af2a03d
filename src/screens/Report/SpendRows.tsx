import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { clsx } from 'clsx';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { formatAuctionAmount } from '../../../domain/amountFormat';
import type { RoleSpend, Squad } from '../../../domain/report/buildReport';
import type { AmountUnit, Auction } from '../../../domain/schemas/auction';
import { FORMAT_WORDING, formatCount } from '../../../domain/wording';
import { TeamShield } from '../../components/Artwork/TeamShield';
import { ProgressBar } from '../../components/Feedback/ProgressBar';
import { AppText } from '../../components/Text/AppText';
import { usePaneCount } from '../../hooks/usePaneCount';
import { colors, getTeamColor } from '../../theme/tokens';
import { getRoleName } from './reportWording';

/** In a narrower window, the budget would push the amounts of some teams to a second line. */
const MIN_WIDTH_WITH_BUDGET = 375;

function SpendCaption({ name, amount, note }: { name: string; amount: string; note: string }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText variant="bodyStrong" numberOfLines={2} className="max-w-full text-left">
        {name}
      </AppText>
      <AppText variant="caption" tone="textSubtle">
        <AppText variant="captionStrong">{amount}</AppText> {note}
      </AppText>
    </View>
  );
}

interface TeamSpendRowProps {
  squad: Squad;
  unit: AmountUnit;
  /** The squad shows under this row, or on a tablet in the pane beside it. */
  isOpen: boolean;
  onPress(): void;
}

export function TeamSpendRow({ squad: { team, spent }, unit, isOpen, onPress }: TeamSpendRowProps) {
  const hasDetailPane = usePaneCount() > 1;
  const isBudgetShown = useWindowDimensions().width >= MIN_WIDTH_WITH_BUDGET;
  const ExpanderIcon = isOpen ? ChevronUp : ChevronDown;
  const Icon = hasDetailPane ? ChevronRight : ExpanderIcon;
  const spentText = formatAuctionAmount(spent, unit);
  const budgetText = formatAuctionAmount(team.budget, unit);
  return (
    <Pressable
      role="button"
      aria-label={`${team.name}, spent ${spentText} of ${budgetText}`}
      aria-expanded={isOpen}
      onPress={() => onPress()}
      className="min-h-[56px] flex-row items-center gap-3 py-2.5 active:opacity-70"
    >
      <TeamShield team={team} size={32} />
      <View className="flex-1 gap-1.5">
        <SpendCaption
          name={team.name}
          amount={spentText}
          note={isBudgetShown ? `/ ${budgetText}` : ''}
        />
        <ProgressBar value={spent} total={team.budget} color={getTeamColor(team.colorIndex)} />
      </View>
      <View className={clsx('-mr-1 rounded-full p-1', isOpen && 'bg-action')}>
        <Icon size={18} color={isOpen ? colors.text : colors.textSubtle} />
      </View>
    </Pressable>
  );
}

interface RoleSpendRowProps {
  auction: Auction;
  roleSpend: RoleSpend;
  totalSpent: number;
}

export function RoleSpendRow({ auction, roleSpend, totalSpent }: RoleSpendRowProps) {
  return (
    <View accessible className="gap-1.5 py-3">
      <SpendCaption
        name={getRoleName(roleSpend)}
        amount={formatAuctionAmount(roleSpend.spent, auction.unit)}
        note={`on ${formatCount(roleSpend.soldCount, FORMAT_WORDING[auction.format].lotNoun)}`}
      />
      <ProgressBar value={roleSpend.spent} total={totalSpent} color={colors.actionLight} />
    </View>
  );
}
