import type { ComponentChildren } from 'preact';
import { useEffect, useState } from 'preact/hooks';

const STAGE_WIDTH = 1920;
const STAGE_HEIGHT = 1080;

function getStageScale(): number {
  const { clientWidth, clientHeight } = document.documentElement;
  return Math.min(clientWidth / STAGE_WIDTH, clientHeight / STAGE_HEIGHT);
}

/**
 * Lays out at one size and scales to the window. Relative units would not do: a browser's minimum
 * font size breaks them in the phone's small preview.
 */
export function Stage({ children }: { children: ComponentChildren }) {
  const [scale, setScale] = useState(getStageScale);
  useEffect(() => {
    const observer = new ResizeObserver(() => setScale(getStageScale()));
    observer.observe(document.documentElement);
    return () => observer.disconnect();
  }, []);
  return (
    <main
      class="stage"
      style={{
        width: `${STAGE_WIDTH}px`,
        height: `${STAGE_HEIGHT}px`,
        transform: `translate(-50%, -50%) scale(${scale})`,
      }}
    >
      {children}
    </main>
  );
}
