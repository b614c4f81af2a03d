import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { usePaneCount } from '../../hooks/usePaneCount';
import { Controls } from './controls/Controls';
import { DetailList } from './details/DetailList';
import type { PaneProps } from './sheets/liveSheet';
import { Stage } from './stage/Stage';
import { TeamList } from './teams/TeamList';

/**
 * A phone scrolls the stage, the teams and the lists as one. A second pane takes the teams, and a
 * third the lists. The controls stay fixed under the stage.
 */
export const LivePanes = memo(function LivePanesView(props: PaneProps) {
  const paneCount = usePaneCount();
  const stage = <Stage auctionId={props.auctionId} />;
  return (
    <View className="flex-1 flex-row gap-gutter">
      {paneCount > 1 && (
        <View className="flex-[5]">
          <TeamList {...props} variant="column" />
        </View>
      )}
      <View className="flex-[8]">
        {paneCount === 3 ? (
          <ScrollView className="flex-1">{stage}</ScrollView>
        ) : (
          <DetailList
            {...props}
            stage={stage}
            teamStrip={paneCount === 1 && <TeamList {...props} variant="strip" />}
          />
        )}
        <Controls {...props} />
      </View>
      {paneCount === 3 && (
        <View className="flex-[5.5]">
          <DetailList {...props} />
        </View>
      )}
    </View>
  );
});
