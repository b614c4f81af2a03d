import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { formatSetupCounts, type ReadinessIssue } from '../../../domain/readiness';
import type { Auction } from '../../../domain/schemas/auction';
import { ReadinessIcon, ReadinessList } from '../../components/HostTools/ReadinessList';
import { Sheet } from '../../components/Sheet/Sheet';
import { AppText } from '../../components/Text/AppText';
import { colors } from '../../theme/tokens';
import { useIssueNavigation } from './useIssueNavigation';

interface ReadinessSummaryProps {
  auction: Auction;
  issues: ReadinessIssue[];
}

/** One line that says the auction is ready, or names its first issue and opens the others. */
export function ReadinessSummary({ auction, issues }: ReadinessSummaryProps) {
  const openIssueSubject = useIssueNavigation(auction);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [firstIssue, ...otherIssues] = issues;

  if (!firstIssue) {
    return (
      <View className="-my-2 min-h-11 flex-row items-center justify-center gap-2 py-1.5">
        <View>
          <CircleCheck size={16} color={colors.success} />
        </View>
        <AppText variant="caption" tone="textSubtle" className="shrink">
          Ready: {formatSetupCounts(auction)}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsSheetOpen(true)}
        className="-my-2 min-h-11 flex-row items-center justify-center gap-2 py-1.5 active:opacity-70"
      >
        <View>
          <ReadinessIcon issue={firstIssue} size={16} />
        </View>
        <AppText variant="caption" tone="textSubtle" numberOfLines={2} className="shrink text-left">
          {firstIssue.message}
        </AppText>
        <View className="flex-row items-center">
          {otherIssues.length > 0 && (
            <AppText variant="captionStrong" tone="actionText">
              +{otherIssues.length} more
            </AppText>
          )}
          <ChevronRight size={16} color={colors.actionText} />
        </View>
      </Pressable>
      {isSheetOpen && (
        <Sheet
          title="Before you start"
          subtitle={formatSetupCounts(auction)}
          onClose={() => setIsSheetOpen(false)}
        >
          <ReadinessList
            issues={issues}
            onSelect={issue => {
              setIsSheetOpen(false);
              openIssueSubject(issue);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
