import { useLayoutEffect, useRef } from 'preact/hooks';

const SHRINK_FACTOR = 0.94;
const MIN_FONT_SIZE = 16;

function isOverflowing(box: HTMLElement, text: HTMLElement): boolean {
  return text.scrollWidth > box.clientWidth || text.offsetHeight > box.clientHeight;
}

function shrinkToFit(box: HTMLElement, text: HTMLElement): void {
  text.style.fontSize = '';
  let fontSize = parseFloat(getComputedStyle(text).fontSize);
  while (fontSize > MIN_FONT_SIZE && isOverflowing(box, text)) {
    fontSize *= SHRINK_FACTOR;
    text.style.fontSize = `${fontSize}px`;
  }
}

/** Text that shrinks from the font size of `className` until it fits that class's box. */
export function FittedText({ className, text }: { className: string; text: string }) {
  const boxRef = useRef<HTMLDivElement>(null);
  const textRef = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    const fitText = () => {
      if (boxRef.current && textRef.current) shrinkToFit(boxRef.current, textRef.current);
    };
    fitText();
    document.fonts.ready.then(fitText);
  });
  return (
    <div ref={boxRef} class={`fitted-text ${className}`}>
      <div ref={textRef} dir="auto">
        {text}
      </div>
    </div>
  );
}
