import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useRef, useState } from 'react';
import { useController, type FieldErrors } from 'react-hook-form';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { getLotCount, isBeforeStart } from '../../../domain/auctionState';
import type { Auction, AuctionSettings } from '../../../domain/schemas/auction';
import { FORMAT_WORDING } from '../../../domain/wording';
import { ActionButton } from '../../components/Button/ActionButton';
import { enqueueToast } from '../../components/Feedback/toasts';
import { getNextKeyProps } from '../../components/Input/returnKey';
import { SegmentedTabs } from '../../components/Input/SegmentedTabs';
import { SuggestionChips } from '../../components/Input/SuggestionChips';
import { TextField } from '../../components/Input/TextField';
import { ScreenBody, ScreenFooter } from '../../components/Layout/Screen';
import { AppText } from '../../components/Text/AppText';
import type { AuctionFormApi, AuctionFormValues } from './auctionFormValues';
import { BiddingSettings } from './BiddingSettings';
import { FormatCards } from './FormatCards';
import { MoreOptions } from './MoreOptions';

const SPORT_SUGGESTIONS = [
  'Cricket',
  'Football',
  'Basketball',
  'Padel',
  'Badminton',
  'Volleyball',
  'Tennis',
  'Kabaddi',
  'Hockey',
  'Baseball',
];

const VISIBILITY_OPTIONS = [
  { value: 'private', label: 'Private' },
  { value: 'listed', label: 'Listed in Search' },
] as const;

const VISIBILITY_HINTS = {
  private: 'Only people with your code can join.',
  listed:
    'Anyone can find it and watch once it is scheduled or live. Bidding still needs your code.',
};

function describeDefaultsScope(auction: Auction): string {
  const { teamNoun } = FORMAT_WORDING[auction.format];
  return isBeforeStart(auction)
    ? `A new budget or squad size applies to every ${teamNoun} that you have not given its own.`
    : `Bidding has started, so a new budget or squad size applies only to ${teamNoun}s added later.`;
}

interface AuctionFormProps {
  form: AuctionFormApi;
  submitLabel: string;
  /** The auction being edited. */
  savedAuction?: Auction;
  isPending?: boolean;
  onSubmit(settings: AuctionSettings): void;
}

export function AuctionForm({
  form,
  submitLabel,
  savedAuction,
  isPending,
  onSubmit,
}: AuctionFormProps) {
  const { control, formState, handleSubmit, setFocus, setValue, watch } = form;
  const { field: visibilityField } = useController({ control, name: 'visibility' });
  const [areOptionsShown, setAreOptionsShown] = useState(false);
  const bodyRef = useRef<ScrollView>(null);
  const shouldScrollToOptions = useRef(false);
  const isFormatLocked = savedAuction !== undefined && getLotCount(savedAuction) > 0;

  function showOptions() {
    shouldScrollToOptions.current = true;
    setAreOptionsShown(true);
  }

  /** The options expand below the fold, where opening them would appear to do nothing. */
  function handleOptionsLayout({ nativeEvent }: LayoutChangeEvent) {
    if (shouldScrollToOptions.current) bodyRef.current?.scrollTo({ y: nativeEvent.layout.y });
    shouldScrollToOptions.current = false;
  }

  /** The form itself focuses a mounted text field that has an error. These errors need more. */
  function revealErrors(errors: FieldErrors<AuctionFormValues>) {
    if (errors.defaultMinSquad || errors.incrementTiers) showOptions();
    if (errors.scheduledAt?.message) enqueueToast('error', errors.scheduledAt.message);
  }

  return (
    <>
      <ScreenBody ref={bodyRef}>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Your league or tournament"
          autoCapitalize="words"
          autoFocus={formState.defaultValues?.name === ''}
          {...getNextKeyProps(setFocus, 'sport')}
        />
        <View className="-mb-1 gap-1.5">
          <TextField
            control={control}
            name="sport"
            label="Sport"
            placeholder="Any sport"
            autoCapitalize="words"
            {...getNextKeyProps(setFocus, 'defaultBudget')}
          />
          <SuggestionChips
            suggestions={SPORT_SUGGESTIONS}
            value={watch('sport')}
            onChange={sport =>
              setValue('sport', sport, { shouldDirty: true, shouldValidate: true })
            }
          />
        </View>
        <FormatCards form={form} isLocked={isFormatLocked} />
        <View className="gap-2">
          <BiddingSettings form={form} isNewAuction={savedAuction === undefined} />
          {savedAuction && savedAuction.teamCount > 0 && (
            <AppText variant="caption" tone="textSubtle">
              {describeDefaultsScope(savedAuction)}
            </AppText>
          )}
        </View>
        <View className="gap-2">
          <SegmentedTabs
            options={VISIBILITY_OPTIONS}
            value={visibilityField.value}
            onChange={visibilityField.onChange}
          />
          <AppText variant="caption" tone="textSubtle">
            {VISIBILITY_HINTS[visibilityField.value]}
          </AppText>
        </View>
        <ActionButton
          label={areOptionsShown ? 'Fewer options' : 'More options'}
          icon={areOptionsShown ? ChevronUp : ChevronDown}
          variant="link"
          size="compact"
          onPress={areOptionsShown ? () => setAreOptionsShown(false) : showOptions}
        />
        {areOptionsShown && (
          <View onLayout={handleOptionsLayout}>
            <MoreOptions form={form} />
          </View>
        )}
      </ScreenBody>
      <ScreenFooter>
        <ActionButton
          label={submitLabel}
          isPending={isPending}
          onPress={handleSubmit(onSubmit, revealErrors)}
        />
      </ScreenFooter>
    </>
  );
}
