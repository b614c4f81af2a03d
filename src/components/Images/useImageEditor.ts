import { useState } from 'react';
import { parseImageData } from '../../../domain/images';
import { getRefusalMessage } from '../../../domain/refusals';
import type { ImageOwner } from '../../../domain/schemas/image';
import type { OpRequest } from '../../../domain/schemas/op';
import { useHostAction } from '../../hooks/useHostAction';
import { useServices } from '../../services/ServicesContext';
import { enqueueOp } from '../../store/actions/enqueueOps';
import { useUploadImageMutation } from '../../store/api/imagesApi';
import { enqueueFailureToast } from '../Feedback/requestToasts';
import { enqueueToast } from '../Feedback/toasts';

function buildImageOp({ kind, id }: ImageOwner, imageId: string | null): OpRequest {
  return kind === 'lot'
    ? { type: 'updateLot', lotId: id, changes: { imageId } }
    : { type: 'updateTeam', teamId: id, changes: { imageId } };
}

/** Changes are saved at once. The server deletes the image that a change detaches. */
export function useImageEditor(auctionId: string, owner: ImageOwner) {
  const { crashReporter, imagePicker } = useServices();
  const runHostAction = useHostAction(auctionId);
  const [sendUpload] = useUploadImageMutation();
  const [isPending, setIsPending] = useState(false);

  function setImageId(imageId: string | null) {
    runHostAction(enqueueOp(auctionId, buildImageOp(owner, imageId)));
  }

  async function uploadImage(data: string) {
    const parsed = parseImageData(data);
    if (!parsed.ok) return enqueueToast('error', getRefusalMessage(parsed.reason));
    const result = await sendUpload({ auctionId, owner, data });
    if (result.data) setImageId(result.data.imageId);
    else enqueueFailureToast(result.error);
  }

  async function chooseImage() {
    setIsPending(true);
    try {
      const data = await imagePicker.pickImage();
      if (data !== null) await uploadImage(data);
    } catch (error) {
      crashReporter.recordError(error, 'chooseImage');
      enqueueToast('error', "Couldn't open that picture. Try another");
    } finally {
      setIsPending(false);
    }
  }

  return { isPending, chooseImage, removeImage: () => setImageId(null) };
}
