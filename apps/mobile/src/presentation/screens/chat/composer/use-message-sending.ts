import { CHAT_PHOTO_LONG_EDGE_PX } from '@tebdila/domain/limits';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutboxContent, OutboxScope } from '../../../../data/outbox/outbox-slice';
import { enqueueMessage } from '../../../../data/outbox/outbox-thunks';
import { acquirePhotos } from '../../../../data/photos/photo-thunks';
import { useServices } from '../../../hooks/use-services';
import { useAppDispatch } from '../../../hooks/use-store';
import { useToast } from '../../../hooks/use-toast';

const MAX_PHOTOS_PER_SELECTION = 5;

interface MessageSending {
  sendContent: (content: OutboxContent) => void;
  /** Sends each chosen photo as its own message. */
  sendPhotos: (source: 'camera' | 'gallery') => Promise<void>;
}

export function useMessageSending(scope: OutboxScope): MessageSending {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { crashReporter, permissions } = useServices();
  const { showToast } = useToast();

  const sendContent = useCallback(
    (content: OutboxContent) => {
      dispatch(enqueueMessage(scope, content)).catch(() =>
        showToast({ message: t('states.storageFailed'), tone: 'danger' }),
      );
    },
    [dispatch, scope, showToast, t],
  );

  async function sendPhotos(source: 'camera' | 'gallery'): Promise<void> {
    try {
      const { photos, cameraStatus = 'granted' } = await dispatch(
        acquirePhotos({ source, maxCount: MAX_PHOTOS_PER_SELECTION, longEdgePx: CHAT_PHOTO_LONG_EDGE_PX }),
      );
      photos.forEach(photo => sendContent({ type: 'photo', ...photo }));
      if (cameraStatus !== 'granted') {
        const action = { label: t('common.openSettings'), onPress: () => permissions.openSettings() };
        showToast({ message: t('photos.cameraDenied'), tone: 'danger', action });
      }
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t('photos.unreadable'), tone: 'danger' });
    }
  }

  return { sendContent, sendPhotos };
}
