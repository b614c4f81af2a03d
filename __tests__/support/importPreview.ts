import { detectMapping, detectSheet } from '../../domain/import/columnDetection';
import { buildPreview } from '../../domain/import/preview';
import { readListText } from '../../domain/import/readList';

/** The first preview of a list. `entries` has each lot as [label, role, basePrice]. */
export function previewReading(reading, format = 'player') {
  const { table } = detectSheet(reading.sheets);
  const mapping = detectMapping(table, format);
  const preview = buildPreview(table, mapping);
  return {
    ...preview,
    mapping,
    entries: preview.lots.map(({ label, role, basePrice }) => [label, role, basePrice]),
    labels: preview.lots.map(lot => lot.label),
    basePrices: preview.lots.map(lot => lot.basePrice),
  };
}

export function previewLines(...lines) {
  return previewReading(readListText(lines.join('\n')));
}
