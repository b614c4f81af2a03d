import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { filterByQuery } from '../../../domain/lotSearch';
import { StateMessage } from '../../components/Feedback/StateMessage';
import { SearchField } from '../../components/Input/SearchField';
import { RowGroup } from '../../components/Layout/Card';
import { LabeledSection } from '../../components/Layout/LabeledSection';
import { Screen, ScreenBody } from '../../components/Layout/Screen';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { HelpEntryRow } from './HelpEntryRow';
import { HELP_SECTIONS } from './helpSections';

function filterSections(queryText: string) {
  return HELP_SECTIONS.map(({ title, entries }) => ({
    title,
    entries: filterByQuery(
      entries,
      queryText,
      entry => `${title} ${entry.question} ${entry.answer}`,
    ),
  })).filter(({ entries }) => entries.length > 0);
}

export function HelpScreen() {
  const [queryText, setQueryText] = useState('');
  const sections = filterSections(queryText);
  return (
    <Screen>
      <ScreenHeader title="Help" subtitle="For hosts and bidders" />
      <View className="px-gutter pb-3">
        <SearchField label="Search Help" value={queryText} onChangeText={setQueryText} />
      </View>
      <ScreenBody keyboardDismissMode="on-drag">
        {sections.map(({ title, entries }) => (
          <LabeledSection key={title} title={title}>
            <RowGroup>
              {entries.map(entry => (
                <HelpEntryRow key={entry.question} {...entry} />
              ))}
            </RowGroup>
          </LabeledSection>
        ))}
        {sections.length === 0 && (
          <StateMessage
            icon={SearchX}
            title="No answer found"
            message="Try one word, such as budget or plan."
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
