import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

const LINKS = [
  { document: 'terms', label: 'Terms' },
  { document: 'privacy', label: 'Privacy Policy' },
] as const;

/** A line of small print, followed by links to the Terms and the Privacy Policy. */
export function LegalLinks({ notice }: { notice: string }) {
  const navigation = useNavigation();
  return (
    <View className="items-center pt-1">
      <AppText variant="caption" tone="textSubtle" className="text-center">
        {notice}
      </AppText>
      <View className="-my-2.5 flex-row">
        {LINKS.map(({ document, label }) => (
          <Pressable
            key={document}
            role="link"
            onPress={() => navigation.navigate('Legal', { document })}
            className="min-h-11 justify-center px-2.5 active:opacity-70"
          >
            <AppText variant="captionStrong" tone="highlight">
              {label}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
