import { Switch } from 'react-native';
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

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          hitSlop={10}
          thumbColor={colors.text}
          trackColor={{ false: colors.border, true: colors.action }}
          ios_backgroundColor={colors.border}
        />
      }
    />
  );
}
