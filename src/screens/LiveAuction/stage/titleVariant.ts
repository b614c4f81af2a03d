import type { TextVariant } from '../../../components/Text/AppText';

const MAX_LARGE_TITLE_LENGTH = 13;
const MAX_MEDIUM_TITLE_LENGTH = 28;

export function getTitleVariant(title: string): TextVariant {
  if (title.length <= MAX_LARGE_TITLE_LENGTH) return 'displayLarge';
  return title.length <= MAX_MEDIUM_TITLE_LENGTH ? 'displayMedium' : 'displaySmall';
}
