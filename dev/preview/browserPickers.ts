import { IMAGE_JPEG_QUALITY, MAX_IMAGE_DIMENSION } from '../../domain/images';
import type { FilePicker } from '../../src/services/filePicker';
import type { ImagePicker } from '../../src/services/imagePicker';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function downscaleImage(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_DIMENSION / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil(bitmap.width * scale),
    height: Math.ceil(bitmap.height * scale),
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  // As on a phone, a PNG stays a PNG and every other type becomes a JPEG.
  const contentType = file.type === 'image/png' ? file.type : 'image/jpeg';
  return canvas.toDataURL(contentType, IMAGE_JPEG_QUALITY).replace(/^data:.*?,/, '');
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = await chooseFile('');
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};

export const browserImagePicker: ImagePicker = {
  async pickImage() {
    const file = await chooseFile('image/*');
    return file && downscaleImage(file);
  },
};
