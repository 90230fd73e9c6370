import { useWindowDimensions } from 'react-native';

const PHOTO_ASPECT_RATIO = 0.95;
const MAX_PHOTO_HEIGHT_FRACTION = 0.5;

/** How far the summary card extends over the photo. */
export const CARD_OVERLAP = 56;

export function usePhotoHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(width / PHOTO_ASPECT_RATIO, height * MAX_PHOTO_HEIGHT_FRACTION);
}
