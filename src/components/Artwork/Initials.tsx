import { getInitials } from '../../../domain/wording';
import { AppText, type TextTone } from '../Text/AppText';

interface InitialsProps {
  name: string;
  /** The size of the artwork that the initials sit on. */
  size: number;
  tone: TextTone;
}

export function Initials({ name, size, tone }: InitialsProps) {
  const initials = getInitials(name);
  const fontSize = size * (initials.length > 2 ? 0.3 : 0.42);
  return (
    <AppText
      variant="displaySmall"
      tone={tone}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.3 }}
    >
      {initials}
    </AppText>
  );
}
