import type { DraftPhoto } from '../../../data/drafts/draft-values';
import { useServices } from '../../hooks/use-services';

export function usePhotoUris(photos: DraftPhoto[]): string[] {
  const { fileStorage } = useServices();
  return photos.map(photo => ('url' in photo ? photo.url : fileStorage.getFileUri(photo.fileName)));
}
