import { useState } from 'react';
import { View } from 'react-native';
import { extractJoinCode } from '../../../domain/invitation';
import { JOIN_CODE_LENGTH } from '../../../domain/limits';
import { getRefusalMessage } from '../../../domain/refusals';
import { ActionButton } from '../../components/Button/ActionButton';
import { FieldError } from '../../components/Input/FieldError';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Layout/Screen';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { AppText } from '../../components/Text/AppText';
import type { RootScreenProps } from '../../navigation/routes';
import { CodeInput } from './CodeInput';
import { JoinChoiceSheet } from './JoinChoiceSheet';
import { useJoinFlow } from './useJoinFlow';

export function JoinScreen({ navigation, route }: RootScreenProps<'Join'>) {
  const [code, setCode] = useState(extractJoinCode(route.params?.code ?? ''));
  const flow = useJoinFlow(code, auctionId => navigation.replace('LiveAuction', { auctionId }));
  const isComplete = code.length === JOIN_CODE_LENGTH;

  return (
    <Screen>
      <ScreenHeader
        title="Join an auction"
        subtitle={`Enter the ${JOIN_CODE_LENGTH}-digit code from your host`}
      />
      <ScreenBody>
        <View className="items-center gap-5 pt-5">
          <CodeInput code={code} hasError={flow.failureReason !== undefined} onChange={setCode} />
          <FieldError message={flow.failureReason && getRefusalMessage(flow.failureReason)} />
          <AppText variant="caption" tone="textSubtle" className="max-w-[280px] text-center">
            Joining is free. You can paste the code, or the whole invitation.
          </AppText>
        </View>
      </ScreenBody>
      <ScreenFooter>
        <ActionButton
          label={isComplete ? 'Find auction' : `Enter all ${JOIN_CODE_LENGTH} digits`}
          isDisabled={!isComplete}
          isPending={flow.isLookingUp}
          onPress={flow.lookUpCode}
        />
      </ScreenFooter>
      {flow.preview && (
        <JoinChoiceSheet
          preview={flow.preview}
          pendingChoice={flow.pendingChoice}
          onJoin={flow.joinAuction}
          onClose={flow.closePreview}
        />
      )}
    </Screen>
  );
}
