import { AppText } from './AppText';

export function SectionLabel({ children, className }: { children: string; className?: string }) {
  return (
    <AppText role="heading" variant="label" tone="textSubtle" className={className}>
      {children}
    </AppText>
  );
}
