import { useState } from 'react';
import { Image, type ImageStyle } from 'react-native';
import type { ImageKey } from '../../store/api/imagesApi';
import { useImageUri } from './useImageUri';

interface StoredImageProps extends ImageKey {
  style: ImageStyle;
}

/** Covers the initials beneath it once it has loaded. A transparent PNG gets a white background. */
export function StoredImage({ auctionId, imageId, style }: StoredImageProps) {
  const uri = useImageUri({ auctionId, imageId });
  const [undecodableImageId, setUndecodableImageId] = useState<string | null>(null);
  if (uri === null || imageId === undecodableImageId) return null;
  return (
    <Image
      testID="stored-image"
      source={{ uri }}
      resizeMode="cover"
      accessibilityIgnoresInvertColors
      onError={() => setUndecodableImageId(imageId)}
      className="absolute bg-text"
      style={style}
    />
  );
}
