import { uniqBy } from 'es-toolkit';
import type { Listing } from '../schemas/listing';
import type { Preferences } from '../schemas/user';
import { foldText, normalizeText } from './searchText';

/** firestore.rules enforces both limits. */
const MAX_RECENT_SEARCH_COUNT = 10;
export const MAX_HIDDEN_HOST_COUNT = 200;

/** Puts `query` first, in place of an entry that differs from it only in case or spacing. */
export function addRecentSearch(recentSearches: string[], query: string): string[] {
  const searches = [normalizeText(query), ...recentSearches].filter(search => search !== '');
  return uniqBy(searches, foldText).slice(0, MAX_RECENT_SEARCH_COUNT);
}

/** Null if the list is full. */
export function addHiddenHost(
  hiddenHosts: Preferences['hiddenHosts'],
  { hostId, hostName }: Pick<Listing, 'hostId' | 'hostName'>,
): Preferences['hiddenHosts'] | null {
  if (Object.keys(hiddenHosts).length >= MAX_HIDDEN_HOST_COUNT) return null;
  // The rules refuse a line break, which a host could put in their name to avoid being hidden.
  return { ...hiddenHosts, [hostId]: normalizeText(hostName) || 'Guest' };
}
