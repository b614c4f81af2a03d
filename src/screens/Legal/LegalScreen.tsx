import { View } from 'react-native';
import { SpotlightCard } from '../../components/Layout/Card';
import { Screen, ScreenBody } from '../../components/Layout/Screen';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { AppText } from '../../components/Text/AppText';
import type { RootScreenProps } from '../../navigation/routes';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ route }: RootScreenProps<'Legal'>) {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen>
      <ScreenHeader title={title} subtitle="Updated January 2027" />
      <ScreenBody>
        <SpotlightCard className="gap-1.5 p-4">
          <AppText variant="label" tone="highlight">
            In short
          </AppText>
          <AppText variant="bodyStrong">{summary}</AppText>
        </SpotlightCard>
        {sections.map(({ heading, text }) => (
          <View key={heading} className="gap-1.5 pt-1">
            <AppText role="heading" variant="heading">
              {heading}
            </AppText>
            <AppText selectable tone="textSubtle">
              {text}
            </AppText>
          </View>
        ))}
      </ScreenBody>
    </Screen>
  );
}
