import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import type { SignInProvider, User } from '../../../domain/schemas/user';
import { Initials } from '../../components/Artwork/Initials';
import { VioletTile } from '../../components/Artwork/VioletTile';
import { IconButton } from '../../components/Button/IconButton';
import { Card } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { DisplayNameSheet } from './DisplayNameSheet';

const AVATAR_SIZE = 56;
const PROVIDER_NAMES: Record<SignInProvider, string> = { apple: 'Apple', google: 'Google' };

export function IdentityCard({ profile: { displayName, provider } }: { profile: User }) {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card className="flex-row items-center gap-3 p-4">
      <VioletTile size={AVATAR_SIZE}>
        <Initials name={displayName} size={AVATAR_SIZE} tone="text" />
      </VioletTile>
      <View className="flex-1">
        <AppText variant="heading" numberOfLines={3} className="text-left">
          {displayName}
        </AppText>
        {provider && (
          <AppText variant="caption" tone="textSubtle">
            Signed in with {PROVIDER_NAMES[provider]}
          </AppText>
        )}
      </View>
      <IconButton icon={Pencil} label="Edit name" onPress={() => setIsEditing(true)} />
      {isEditing && (
        <DisplayNameSheet displayName={displayName} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
