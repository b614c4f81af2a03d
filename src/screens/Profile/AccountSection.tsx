import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { RowGroup } from '../../components/Layout/Card';
import { LabeledSection } from '../../components/Layout/LabeledSection';
import { ListRow } from '../../components/Layout/ListRow';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/connectionSelectors';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection() {
  const isOnline = useAppSelector(selectIsOnline);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <LabeledSection title="Account">
      <RowGroup>
        <ListRow
          icon={LogOut}
          title="Sign out"
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={UserRoundX}
          title="Delete account"
          subtitle={isOnline ? undefined : 'Reconnect to delete your account'}
          trailing={null}
          isDestructive
          isDisabled={!isOnline}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </RowGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </LabeledSection>
  );
}
