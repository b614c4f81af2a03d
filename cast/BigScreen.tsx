import { WifiOff } from 'lucide-preact';
import { DisplayControls } from './components/DisplayControls';
import { Stage } from './components/Stage';
import { useCastView, type PageView } from './hooks/useCastView';
import { useSoundEffects } from './hooks/useSoundEffects';
import { useWakeLock } from './hooks/useWakeLock';
import { FinalSquadsScreen } from './screens/FinalSquadsScreen';
import { LiveScreen } from './screens/LiveScreen';
import { MessageScreen } from './screens/MessageScreen';

function CurrentScreen({ view }: { view: PageView }) {
  switch (view.status) {
    case 'loading':
      return <MessageScreen title="Connecting" message="This takes a moment." isPending />;
    case 'unavailable':
      return (
        <MessageScreen
          title="This link isn't active"
          message="It has expired, was replaced, or is mistyped. Ask the host for the current link."
        />
      );
    case 'waiting':
      return (
        <MessageScreen
          title="Starting soon"
          message="This screen is ready. It goes live when the host starts the auction."
          isPending
        />
      );
    case 'completed':
      return <FinalSquadsScreen view={view} />;
    default:
      return <LiveScreen view={view} />;
  }
}

export function BigScreen() {
  const { view, isReconnecting } = useCastView();
  const [isSoundOn, setIsSoundOn] = useSoundEffects('latestLot' in view ? view : null);
  useWakeLock();
  return (
    <>
      <Stage>
        <CurrentScreen view={view} />
        {isReconnecting && (
          <div class="reconnecting">
            <p role="alert">
              <WifiOff />
              Reconnecting… This screen may be out of date.
            </p>
          </div>
        )}
      </Stage>
      {view.status !== 'unavailable' && (
        <DisplayControls isSoundOn={isSoundOn} onSoundChange={setIsSoundOn} />
      )}
    </>
  );
}
