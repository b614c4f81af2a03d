import { useEffect, useState } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { ActionButton } from '../../src/components/Button/ActionButton';
import { RowGroup } from '../../src/components/Layout/Card';
import { ListRow } from '../../src/components/Layout/ListRow';
import { AppText } from '../../src/components/Text/AppText';

interface PromptOption<Value> {
  title: string;
  subtitle?: string;
  value: Value;
}

interface Prompt {
  title: string;
  options: PromptOption<unknown>[];
  /** `optionIndex` is -1 for Cancel. */
  onAnswer(optionIndex: number): void;
}

let setMountedPrompt: ((prompt: Prompt | null) => void) | undefined;

/** Stands in for a dialog of the operating system. Resolves to null on Cancel. */
export function requestChoice<Value>(
  title: string,
  options: PromptOption<Value>[],
): Promise<Value | null> {
  return new Promise(resolve => {
    setMountedPrompt?.({
      title,
      options,
      onAnswer(optionIndex) {
        setMountedPrompt?.(null);
        resolve(options[optionIndex]?.value ?? null);
      },
    });
  });
}

/** Shows the dialogs of `requestChoice`. A dev entry point renders it beside App. */
export function DevPrompt() {
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  useEffect(() => {
    setMountedPrompt = setPrompt;
  }, []);

  if (!prompt) return null;
  return (
    <Modal transparent onRequestClose={() => prompt.onAnswer(-1)}>
      <ScrollView
        className="bg-background/90"
        contentContainerClassName="grow items-center justify-center p-gutter"
      >
        <View className="w-full max-w-sm gap-3">
          <AppText role="heading" variant="title" className="text-center">
            {prompt.title}
          </AppText>
          <RowGroup>
            {prompt.options.map(({ title, subtitle }, index) => (
              <ListRow
                key={title}
                title={title}
                subtitle={subtitle}
                onPress={() => prompt.onAnswer(index)}
              />
            ))}
          </RowGroup>
          <ActionButton label="Cancel" variant="secondary" onPress={() => prompt.onAnswer(-1)} />
        </View>
      </ScrollView>
    </Modal>
  );
}
