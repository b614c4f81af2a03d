import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  readListFile,
  readListText,
  type ListReading,
  type ListSheets,
} from '../../../domain/import/readList';
import { useServices } from '../../services/ServicesContext';

/** A native text input stalls on longer text, so a longer paste is previewed but not editable. */
const MAX_EDITABLE_TEXT_LENGTH = 100_000;

export interface LoadedList {
  name: string;
  sheets: ListSheets;
}

/** Loads a list from the text field, the clipboard or a file. */
export function useListSource() {
  const { clipboard, crashReporter, filePicker } = useServices();
  const { control, setValue } = useForm({ defaultValues: { text: '' } });
  const text = useWatch({ control, name: 'text' });
  const [list, setList] = useState<LoadedList | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [isReadingFile, setIsReadingFile] = useState(false);
  const hasText = text.trim() !== '';

  function showReading(name: string, reading: ListReading) {
    Keyboard.dismiss();
    setFailureMessage(reading.ok ? null : reading.message);
    setList(reading.ok ? { name, sheets: reading.sheets } : null);
  }

  async function pasteList() {
    try {
      const pastedText = await clipboard.readText();
      if (!pastedText.trim())
        return setFailureMessage('There is nothing to paste. Copy your list first');
      const fullText = hasText ? `${text.trimEnd()}\n${pastedText}` : pastedText;
      if (fullText.length <= MAX_EDITABLE_TEXT_LENGTH) setValue('text', fullText);
      showReading('Pasted list', readListText(fullText));
    } catch (error) {
      crashReporter.recordError(error, 'pasteList');
      setFailureMessage("Couldn't read the clipboard. Paste into the box below");
    }
  }

  async function pickFile() {
    setIsReadingFile(true);
    try {
      const file = await filePicker.pickFile();
      if (file) showReading(file.name, await readListFile(file));
    } catch (error) {
      crashReporter.recordError(error, 'pickFile');
      setFailureMessage("Couldn't open that file. Download it to this device and try again");
    } finally {
      setIsReadingFile(false);
    }
  }

  return {
    control,
    hasText,
    list,
    failureMessage,
    isReadingFile,
    pasteList,
    pickFile,
    previewText: () => showReading('Your list', readListText(text)),
    clearText: () => setValue('text', ''),
    closeList: () => setList(null),
  };
}

export type ListSource = ReturnType<typeof useListSource>;
