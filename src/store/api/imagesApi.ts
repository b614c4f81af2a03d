import { doc, getDoc } from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { uploadImageContract } from '../../../domain/callables/imageContracts';
import { buildImageDataUri, imageContentSchema } from '../../../domain/schemas/image';
import { selectIsOnline } from '../selectors/connectionSelectors';
import type { StoreContext } from '../types';
import { defineCallableRequest, defineRequest, REQUEST_TIMEOUT_MS, RequestError } from './requests';
import { rootApi } from './rootApi';

/** An image never changes, so only memory limits how long an unused one is kept. */
const IMAGE_CACHE_DURATION_SEC = 15 * 60;

export interface ImageKey {
  auctionId: string;
  imageId: string;
}

/** Resolves to a data URI, or to null if the image has been deleted. */
async function loadImageUri(
  { auctionId, imageId }: ImageKey,
  { services, getState }: StoreContext,
) {
  if (!selectIsOnline(getState())) throw new RequestError('offline');
  const reference = doc(services.firebase.firestore, 'auctions', auctionId, 'images', imageId);
  const snapshot = await pTimeout(getDoc(reference), { milliseconds: REQUEST_TIMEOUT_MS });
  return snapshot.exists() ? buildImageDataUri(imageContentSchema.parse(snapshot.data())) : null;
}

export const imagesApi = rootApi.injectEndpoints({
  endpoints: build => ({
    getImageUri: build.query({
      ...defineRequest(loadImageUri),
      keepUnusedDataFor: IMAGE_CACHE_DURATION_SEC,
    }),
    uploadImage: build.mutation(defineCallableRequest(uploadImageContract)),
  }),
});

export const { useGetImageUriQuery, useUploadImageMutation } = imagesApi;
