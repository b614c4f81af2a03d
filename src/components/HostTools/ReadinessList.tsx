import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReadinessIssue } from '../../../domain/readiness';
import { colors } from '../../theme/tokens';
import { RowGroup } from '../Layout/Card';
import { ListRow } from '../Layout/ListRow';

interface ReadinessListProps {
  issues: ReadinessIssue[];
  onSelect(issue: ReadinessIssue): void;
}

export function ReadinessIcon({ issue, size }: { issue: ReadinessIssue; size: number }) {
  return issue.isBlocker ? (
    <CircleAlert size={size} color={colors.danger} />
  ) : (
    <TriangleAlert size={size} color={colors.highlight} />
  );
}

export function ReadinessList({ issues, onSelect }: ReadinessListProps) {
  return (
    <RowGroup>
      {issues.map(issue => (
        <ListRow
          key={issue.message}
          title={issue.message}
          leading={<ReadinessIcon issue={issue} size={20} />}
          onPress={() => onSelect(issue)}
        />
      ))}
    </RowGroup>
  );
}
