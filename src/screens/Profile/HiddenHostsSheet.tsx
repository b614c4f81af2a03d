import { omit, sortBy } from 'es-toolkit';
import Eye from 'lucide-react-native/icons/eye';
import { ActionButton } from '../../components/Button/ActionButton';
import { StateMessage } from '../../components/Feedback/StateMessage';
import { RowGroup } from '../../components/Layout/Card';
import { ListRow } from '../../components/Layout/ListRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/selectors/preferenceSelectors';
import { preferencesChanged } from '../../store/slices/preferencesSlice';

export function HiddenHostsSheet({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const { hiddenHosts } = useAppSelector(selectPreferences);
  const hostEntries = sortBy(Object.entries(hiddenHosts), [([, hostName]) => hostName]);

  const unhideHost = (hostId: string) =>
    dispatch(preferencesChanged({ hiddenHosts: omit(hiddenHosts, [hostId]) }));

  return (
    <Sheet title="Hidden hosts" subtitle="Search leaves out their auctions" onClose={onClose}>
      {hostEntries.length === 0 ? (
        <StateMessage
          icon={Eye}
          title="Nobody is hidden"
          message="To hide a host, open the menu on one of their auctions in Search."
        />
      ) : (
        <RowGroup>
          {hostEntries.map(([hostId, hostName]) => (
            <ListRow
              key={hostId}
              title={hostName}
              trailing={
                <ActionButton
                  label="Unhide"
                  accessibilityLabel={`Unhide ${hostName}`}
                  variant="secondary"
                  size="compact"
                  onPress={() => unhideHost(hostId)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
