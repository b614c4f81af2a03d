import { launchImageLibrary } from 'react-native-image-picker';
import { IMAGE_JPEG_QUALITY, MAX_IMAGE_DIMENSION } from '../../domain/images';

export interface ImagePicker {
  /** Resolves to the downscaled file in base64, or to null if the user cancels. */
  pickImage(): Promise<string | null>;
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { didCancel, assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_IMAGE_DIMENSION,
      maxHeight: MAX_IMAGE_DIMENSION,
      quality: IMAGE_JPEG_QUALITY,
      includeBase64: true,
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) return null;
    const data = assets?.[0]?.base64;
    if (!data) {
      throw new Error(`launchImageLibrary failed: errorCode=${errorCode}, ${errorMessage}`);
    }
    return data;
  },
};
