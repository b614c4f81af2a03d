import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { Listing } from '../../../domain/schemas/listing';
import { addHiddenHost, MAX_HIDDEN_HOST_COUNT } from '../../../domain/search/searchPreferences';
import { enqueueToast } from '../../components/Feedback/toasts';
import { MenuSheet } from '../../components/Sheet/MenuSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/selectors/preferenceSelectors';
import { preferencesChanged } from '../../store/slices/preferencesSlice';

interface ListingMenuSheetProps {
  listing: Listing;
  onReport(): void;
  onClose(): void;
}

export function ListingMenuSheet({ listing, onReport, onClose }: ListingMenuSheetProps) {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  function hideHost() {
    const hiddenHosts = addHiddenHost(preferences.hiddenHosts, listing);
    const detail = 'Manage hidden hosts in Profile.';
    if (hiddenHosts) {
      dispatch(preferencesChanged({ hiddenHosts }));
      enqueueToast('success', `${listing.hostName} is hidden`, { detail });
    } else {
      enqueueToast('error', `You can hide up to ${MAX_HIDDEN_HOST_COUNT} hosts`, { detail });
    }
  }

  return (
    <MenuSheet
      title={listing.name}
      subtitle={`Hosted by ${listing.hostName}`}
      items={[
        {
          icon: EyeOff,
          title: 'Hide this host',
          subtitle: 'Leave their auctions out of your Search',
          onPress: hideHost,
        },
        {
          icon: Flag,
          title: 'Report auction',
          subtitle: 'Tell us if it breaks the Terms',
          isDestructive: true,
          onPress: onReport,
        },
      ]}
      onClose={onClose}
    />
  );
}
