import { partition } from 'es-toolkit';
import { useState } from 'react';
import { Keyboard, RefreshControl, View } from 'react-native';
import { isRunning } from '../../../domain/auctionState';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import type { Listing } from '../../../domain/schemas/listing';
import { addRecentSearch } from '../../../domain/search/searchPreferences';
import { SearchField } from '../../components/Input/SearchField';
import { Screen } from '../../components/Layout/Screen';
import { TabHeader } from '../../components/Layout/ScreenHeader';
import { SectionGrid, type GridSection } from '../../components/Layout/SectionGrid';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/selectors/preferenceSelectors';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { colors } from '../../theme/tokens';
import { ListingCard } from './ListingCard';
import { ListingMenuSheet } from './ListingMenuSheet';
import { RecentSearches } from './RecentSearches';
import { ReportListingSheet } from './ReportListingSheet';
import { EmptyResults, ListingSkeleton, StaleResultsBanner } from './SearchStates';
import { useListingSearch } from './useListingSearch';
import { useOpenListing } from './useOpenListing';

function groupListings(listings: Listing[]): GridSection<Listing>[] {
  const [running, upcoming] = partition(listings, isRunning);
  return [
    { title: 'Live now', items: running },
    { title: 'Upcoming', items: upcoming },
  ];
}

export function SearchScreen() {
  const dispatch = useAppDispatch();
  const { recentSearches } = useAppSelector(selectPreferences);
  const [inputText, setInputText] = useState('');
  const [menuListing, setMenuListing] = useState<Listing | null>(null);
  const [reportedListing, setReportedListing] = useState<Listing | null>(null);
  const search = useListingSearch(inputText);
  const { openListing, openingAuctionId } = useOpenListing();

  function setRecentSearches(searches: string[]) {
    dispatch(preferencesChanged({ recentSearches: searches }));
  }

  function submitSearch(text: string) {
    Keyboard.dismiss();
    setInputText(text);
    if (text.trim() !== '') setRecentSearches(addRecentSearch(recentSearches, text));
  }

  function renderCard(listing: Listing) {
    return (
      <ListingCard
        listing={listing}
        queryText={search.queryText}
        isOpening={listing.id === openingAuctionId}
        onOpen={() => {
          submitSearch(inputText);
          openListing(listing.id);
        }}
        onOpenMenu={() => {
          Keyboard.dismiss();
          setMenuListing(listing);
        }}
      />
    );
  }

  return (
    <Screen hasTabBar isFullWidth>
      <TabHeader title="Search" />
      <View className="gap-2 px-gutter pb-1">
        <SearchField
          label="Auction name or sport"
          value={inputText}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={setInputText}
          onSubmitEditing={() => submitSearch(inputText)}
        />
        <StaleResultsBanner search={search} />
      </View>
      <RecentSearches
        searches={recentSearches}
        onSelect={submitSearch}
        onChange={setRecentSearches}
      />
      <SectionGrid
        scrollResetKey={search.queryText}
        sections={groupListings(search.listings)}
        getKey={listing => listing.id}
        renderCard={renderCard}
        keyboardDismissMode="on-drag"
        onEndReached={search.loadNextPage}
        refreshControl={
          <RefreshControl
            refreshing={search.isRefreshing}
            onRefresh={search.refreshListings}
            tintColor={colors.actionText}
            colors={[colors.actionText]}
            progressBackgroundColor={colors.surfaceRaised}
          />
        }
        ListEmptyComponent={<EmptyResults search={search} />}
        ListFooterComponent={
          search.hasNextPage && !search.failureReason ? <ListingSkeleton cardCount={1} /> : null
        }
      />
      {menuListing && (
        <ListingMenuSheet
          listing={menuListing}
          onReport={() => setReportedListing(menuListing)}
          onClose={() => setMenuListing(null)}
        />
      )}
      {reportedListing && (
        <ReportListingSheet listing={reportedListing} onClose={() => setReportedListing(null)} />
      )}
    </Screen>
  );
}
