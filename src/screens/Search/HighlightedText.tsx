import { escapeRegExp } from 'es-toolkit';
import ParsedText from 'react-native-parsed-text';
import { findMatch, normalizeText } from '../../../domain/search/searchText';
import { applyOpacity, colors } from '../../theme/tokens';

const MATCH_STYLE = {
  color: colors.highlight,
  backgroundColor: applyOpacity(colors.highlight, 0.2),
};

/** `text` with what matches `queryText` in gold. It inherits its font from an enclosing AppText. */
export function HighlightedText({ text, queryText }: { text: string; queryText: string }) {
  const match = findMatch(text, queryText);
  if (!match) return text;
  return (
    <ParsedText parse={[{ pattern: new RegExp(escapeRegExp(match), 'i'), style: MATCH_STYLE }]}>
      {normalizeText(text)}
    </ParsedText>
  );
}
