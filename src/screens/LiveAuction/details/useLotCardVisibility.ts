import { useState } from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { MAX_TEXT_SCALE } from '../../../components/Text/AppText';

/** The scroll offset at which the lot card's top bid starts to leave the screen. */
const MAX_SCROLL_OFFSET = 140;
/** The smallest lot card: the part that is fixed, and the part that grows with the text size. */
const CARD_HEIGHT = { fixed: 110, text: 105 };

/** Tracks whether the top bid and the countdown of the lot card are within a scroll view. */
export function useLotCardVisibility() {
  const { fontScale } = useWindowDimensions();
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const [isClipped, setIsClipped] = useState(false);
  const cardHeight = CARD_HEIGHT.fixed + CARD_HEIGHT.text * Math.min(fontScale, MAX_TEXT_SCALE);
  return {
    isScrolledAway,
    /** True if the scroll view is too short for the card, as on a small phone with large text. */
    isClipped,
    handleLayout: (event: LayoutChangeEvent) =>
      setIsClipped(event.nativeEvent.layout.height < cardHeight),
    handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolledAway(event.nativeEvent.contentOffset.y > MAX_SCROLL_OFFSET),
  };
}
