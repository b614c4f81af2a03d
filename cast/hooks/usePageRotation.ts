import { useEffect, useState } from 'preact/hooks';

const PAGE_DURATION_MS = 10_000;

/** Shows each of `pages` in turn. */
export function usePageRotation<Item>(pages: Item[][]): { items: Item[]; pageIndex: number } {
  const [rotationCount, setRotationCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setRotationCount(count => count + 1), PAGE_DURATION_MS);
    return () => clearInterval(timer);
  }, []);
  const pageIndex = rotationCount % Math.max(1, pages.length);
  return { items: pages[pageIndex] ?? [], pageIndex };
}
