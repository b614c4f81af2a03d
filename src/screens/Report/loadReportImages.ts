import { compact } from 'es-toolkit';
import type { Report } from '../../../domain/report/buildReport';
import { imagesApi } from '../../store/api/imagesApi';
import type { AppThunk } from '../../store/types';
import type { PdfImage } from './pdf/artwork';

/** Bounds the size of the PDF's HTML, in which one image can take 600 KB. */
const MAX_IMAGE_COUNT = 33;

/**
 * The photo of the highest sale and the teams' logos. An image that cannot be loaded is left out,
 * so that the export works offline.
 */
export const loadReportImages =
  (auctionId: string, { topSales, squads }: Report): AppThunk<Promise<PdfImage[]>> =>
  async dispatch => {
    async function loadImage(imageId: string) {
      const { data: uri } = await dispatch(
        imagesApi.endpoints.getImageUri.initiate({ auctionId, imageId }, { subscribe: false }),
      );
      return uri ? { imageId, uri } : null;
    }
    const imageIds = compact([topSales[0]?.lot.imageId, ...squads.map(({ team }) => team.imageId)]);
    return compact(await Promise.all(imageIds.slice(0, MAX_IMAGE_COUNT).map(loadImage)));
  };
