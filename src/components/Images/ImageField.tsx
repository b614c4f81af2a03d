import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ImageOwner } from '../../../domain/schemas/image';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector, useAuctionSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/connectionSelectors';
import { selectOptimisticState } from '../../store/selectors/optimisticState';
import { LotAvatar } from '../Artwork/LotAvatar';
import { TeamShield } from '../Artwork/TeamShield';
import { ActionButton } from '../Button/ActionButton';
import { AppText } from '../Text/AppText';
import { useImageEditor } from './useImageEditor';

const ARTWORK_SIZE = 68;

interface ImageFieldProps {
  auctionId: string;
  target: ImageOwner;
}

interface ImageControlsProps extends ImageFieldProps {
  noun: 'photo' | 'logo';
  hasImage: boolean;
  artwork: ReactNode;
}

/** The field is inside a sheet, so it confirms a removal in place and not in a second sheet. */
function ImageControls({ auctionId, target, noun, hasImage, artwork }: ImageControlsProps) {
  const { isPending, chooseImage, removeImage } = useImageEditor(auctionId, target);
  const isOnline = useAppSelector(selectIsOnline);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removalQuestion = isConfirmingRemoval ? `Remove this ${noun}?` : undefined;
  useAnnouncement(removalQuestion);

  const removalButtons = (
    <>
      <ActionButton
        label="Yes, remove"
        variant="danger"
        size="compact"
        onPress={() => {
          removeImage();
          setIsConfirmingRemoval(false);
        }}
      />
      <ActionButton
        label="Keep"
        variant="secondary"
        size="compact"
        onPress={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
  const editButtons = (
    <>
      <ActionButton
        label={hasImage ? 'Replace' : `Add ${noun}`}
        accessibilityLabel={`${hasImage ? 'Replace' : 'Add'} ${noun}`}
        icon={ImagePlus}
        variant="secondary"
        size="compact"
        isDisabled={!isOnline}
        isPending={isPending}
        onPress={chooseImage}
      />
      {hasImage && !isPending && (
        <ActionButton
          label="Remove"
          accessibilityLabel={`Remove ${noun}`}
          variant="link"
          size="compact"
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
    </>
  );

  return (
    <View className="flex-row items-center gap-4">
      {artwork}
      <View className="flex-1 gap-2">
        <AppText variant="label" tone={isConfirmingRemoval ? 'danger' : 'textSubtle'}>
          {removalQuestion ?? noun}
        </AppText>
        <View className="flex-row flex-wrap gap-2">
          {isConfirmingRemoval ? removalButtons : editButtons}
        </View>
        {!isOnline && (
          <AppText variant="caption" tone="textSubtle">
            Reconnect to upload a {noun}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Adds, replaces or removes the photo of a lot or the logo of a team. */
export function ImageField(props: ImageFieldProps) {
  const { auctionId, target } = props;
  const state = useAuctionSelector(selectOptimisticState, auctionId);
  const lot = target.kind === 'lot' ? state?.lots[target.id] : undefined;
  const team = target.kind === 'team' ? state?.teams[target.id] : undefined;
  const owner = lot ?? team;
  if (!owner) return null;
  return (
    <ImageControls
      {...props}
      noun={lot && lot.kind !== 'team' ? 'photo' : 'logo'}
      hasImage={owner.imageId !== null}
      artwork={
        'label' in owner ? (
          <LotAvatar lot={owner} size={ARTWORK_SIZE} />
        ) : (
          <TeamShield team={owner} size={ARTWORK_SIZE} />
        )
      }
    />
  );
}
