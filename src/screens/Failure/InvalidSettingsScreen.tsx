import Wrench from 'lucide-react-native/icons/wrench';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StateMessage } from '../../components/Feedback/StateMessage';
import { RowGroup } from '../../components/Layout/Card';
import { Screen, ScreenBody } from '../../components/Layout/Screen';
import { AppText } from '../../components/Text/AppText';

/** Shown in place of App by a release build whose settings are incomplete. */
export function InvalidSettingsScreen({ settingNames }: { settingNames: string[] }) {
  return (
    <SafeAreaProvider>
      <Screen>
        <ScreenBody>
          <StateMessage
            icon={Wrench}
            title="This build isn't set up"
            message="These settings are missing or not valid. Set them in .env as .env.example describes, then build again."
          >
            <RowGroup>
              {settingNames.map(name => (
                <AppText
                  key={name}
                  selectable
                  variant="captionStrong"
                  tone="highlight"
                  className="py-3"
                >
                  {name}
                </AppText>
              ))}
            </RowGroup>
          </StateMessage>
        </ScreenBody>
      </Screen>
    </SafeAreaProvider>
  );
}
