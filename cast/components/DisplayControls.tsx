import { debounce } from 'es-toolkit';
import { Maximize, Volume2, VolumeX } from 'lucide-preact';
import { useEffect, useState } from 'preact/hooks';

const IDLE_TIMEOUT_MS = 4000;
const ACTIVITY_EVENTS = ['pointermove', 'pointerdown', 'keydown'];

function useIsIdle(): boolean {
  const [isIdle, setIsIdle] = useState(false);
  useEffect(() => {
    const markIdle = debounce(() => setIsIdle(true), IDLE_TIMEOUT_MS);
    const handleActivity = () => {
      setIsIdle(false);
      markIdle();
    };
    markIdle();
    ACTIVITY_EVENTS.forEach(type => window.addEventListener(type, handleActivity));
    return () => ACTIVITY_EVENTS.forEach(type => window.removeEventListener(type, handleActivity));
  }, []);
  return isIdle;
}

function toggleFullScreen(): Promise<void> {
  return document.fullscreenElement
    ? document.exitFullscreen()
    : document.documentElement.requestFullscreen();
}

interface DisplayControlsProps {
  isSoundOn: boolean;
  onSoundChange(isSoundOn: boolean): void;
}

/** For whoever sets the display up. They fade when the pointer and the keys are idle. */
export function DisplayControls({ isSoundOn, onSoundChange }: DisplayControlsProps) {
  return (
    <div class="display-controls" data-idle={useIsIdle()}>
      <button
        role="switch"
        aria-label="Sound"
        aria-checked={isSoundOn}
        onClick={() => onSoundChange(!isSoundOn)}
      >
        {isSoundOn ? <Volume2 /> : <VolumeX />}
        {isSoundOn ? 'Sound on' : 'Sound off'}
      </button>
      {document.fullscreenEnabled && (
        <button onClick={toggleFullScreen}>
          <Maximize />
          Full screen
        </button>
      )}
    </div>
  );
}
