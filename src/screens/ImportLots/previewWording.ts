import { compact } from 'es-toolkit';
import { formatCount } from '../../../domain/wording';
import type { PreviewState } from './useImportPreview';

/** What the import decided that the chosen columns do not show. */
export function describeAssumptions({
  sheet,
  columns,
  fallbackNameColumns,
}: PreviewState): string[] {
  const notes = compact(sheet.table.notes);
  const fallbackLabels = columns
    .filter(column => fallbackNameColumns.includes(column.index))
    .map(column => `"${column.label}"`);
  return compact([
    notes.length > 0 && `Skipped as a title: ${notes.join(' · ')}`,
    fallbackLabels.length > 0 &&
      `Where the name is empty, it comes from ${fallbackLabels.join(' or ')}`,
  ]);
}

export function describeOutcome({ problems, repeatNotes }: PreviewState): string {
  return compact([
    problems.length > 0 && `${formatCount(problems.length, 'problem row')} left out`,
    repeatNotes.size > 0 && `${formatCount(repeatNotes.size, 'repeat')} kept`,
  ]).join(' · ');
}
