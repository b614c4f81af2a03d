import { clsx } from 'clsx';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { Pressable, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';

interface SearchFieldProps extends AppTextInputProps {
  /** The placeholder, and the name for screen readers. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText, ...inputProps }: SearchFieldProps) {
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-input border bg-background/70 pl-3.5',
        value ? 'border-action' : 'border-border',
      )}
    >
      <Search size={18} color={colors.textSubtle} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        className="min-h-12 flex-1 px-2.5"
        {...inputProps}
      />
      {value !== '' && (
        <Pressable
          role="button"
          aria-label="Clear search"
          onPress={() => onChangeText('')}
          className="h-11 w-11 items-center justify-center active:opacity-70"
        >
          <CircleX size={18} color={colors.textSubtle} />
        </Pressable>
      )}
    </View>
  );
}
