import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import type { RootStackParams } from '../../navigation/routes';
import { AppText } from './AppText';

function LegalLink({ document, label }: RootStackParams['Legal'] & { label: string }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate('Legal', { document })}
      className="min-h-11 min-w-11 justify-center px-1 active:opacity-70"
    >
      <AppText variant="captionStrong" tone="highlight">
        {label}
      </AppText>
    </Pressable>
  );
}

/** A line of small print, followed by links to the Terms and the Privacy Policy. */
export function LegalLinks({ notice }: { notice: string }) {
  return (
    <View className="items-center pt-1">
      <AppText variant="caption" tone="textSubtle" className="text-center">
        {notice}
      </AppText>
      <View className="-my-2.5 flex-row items-center">
        <LegalLink document="terms" label="Terms" />
        <AppText variant="caption" tone="textSubtle">
          and
        </AppText>
        <LegalLink document="privacy" label="Privacy Policy" />
      </View>
    </View>
  );
}
