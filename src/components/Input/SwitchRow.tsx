import { Pressable, Switch } from 'react-native';
import { colors } from '../../theme/tokens';
import type { IconComponent } from '../Button/ActionButton';
import { ListRow } from '../Layout/ListRow';

interface SwitchRowProps {
  icon?: IconComponent;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row toggles, because a native switch is lower than 44 points. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <Switch
            // Switch does not map `aria-label`.
            accessibilityLabel={rowProps.title}
            value={value}
            onValueChange={onChange}
            thumbColor={colors.text}
            trackColor={{ false: colors.border, true: colors.action }}
            ios_backgroundColor={colors.border}
          />
        }
      />
    </Pressable>
  );
}
