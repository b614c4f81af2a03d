import { useMemo, useState } from 'react';
import {
  detectMapping,
  detectSheet,
  type ColumnMapping,
} from '../../../domain/import/columnDetection';
import { describeColumns } from '../../../domain/import/columns';
import { getLotLimitMessage } from '../../../domain/import/lotLimit';
import { buildPreview } from '../../../domain/import/preview';
import type { ListSheet, ListSheets } from '../../../domain/import/readList';
import { findRepeatedNames } from '../../../domain/import/repeatedNames';
import type { Auction } from '../../../domain/schemas/auction';
import { useAuctionSelector } from '../../store/hooks';
import { selectLots } from '../../store/selectors/auctionSelectors';

/** The chosen sheet and columns of a list, and the lots and problems that they give. */
export function useImportPreview({ id: auctionId, format }: Auction, sheets: ListSheets) {
  const currentLots = useAuctionSelector(selectLots, auctionId);
  // Captured once, so that the added lots do not flag themselves while the screen closes.
  const [existingLots] = useState(currentLots);
  const [sheet, setSheet] = useState(() => detectSheet(sheets));
  const [mapping, setMapping] = useState(() => detectMapping(sheet.table, format));

  const columns = useMemo(() => describeColumns(sheet.table), [sheet]);
  const { lots, problems, fallbackNameColumns } = useMemo(
    () => buildPreview(sheet.table, mapping),
    [sheet, mapping],
  );
  const repeatNotes = useMemo(() => findRepeatedNames(lots, existingLots), [lots, existingLots]);

  return {
    sheets,
    sheet,
    columns,
    mapping,
    lots,
    problems,
    repeatNotes,
    fallbackNameColumns,
    existingLots,
    limitMessage: getLotLimitMessage(lots.length, existingLots.length, format),
    selectSheet(newSheet: ListSheet) {
      setSheet(newSheet);
      setMapping(detectMapping(newSheet.table, format));
    },
    updateMapping: (changes: Partial<ColumnMapping>) => setMapping({ ...mapping, ...changes }),
  };
}

export type PreviewState = ReturnType<typeof useImportPreview>;
