import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createVoiceRecorder,
  type RecordingState,
  type VoiceRecorder,
} from '../../../../data/chat/voice-recorder';
import type { OutboxContent } from '../../../../data/outbox/outbox-slice';
import { useServices } from '../../../hooks/use-services';
import { useToast } from '../../../hooks/use-toast';
import { useIsScreenVisible, useOnScreenHide } from '../use-is-screen-visible';

interface VoiceRecording {
  recorder: VoiceRecorder;
  /** Null while nothing is being recorded. */
  recording: RecordingState | null;
  isMicrophoneDenied: boolean;
}

/** `onRecorded` must be stable: a new function cancels the recording in progress. */
export function useVoiceRecording(onRecorded: (content: OutboxContent) => void): VoiceRecording {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useToast();
  const isVisible = useIsScreenVisible();
  const [recording, setRecording] = useState<RecordingState | null>(null);
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);

  const recorder = useMemo(
    () =>
      createVoiceRecorder(services, {
        onStateChange: setRecording,
        onRecorded,
        onFailure: cause =>
          cause === 'denied'
            ? setIsMicrophoneDenied(true)
            : showToast({ message: t(`voice.${cause}`), tone: 'danger' }),
      }),
    [services, onRecorded, showToast, t],
  );
  useOnScreenHide(recorder.cancelRecording);

  // Runs again on return from the system settings. `denied` also means "never asked", so it changes nothing.
  useEffect(() => {
    if (isVisible) {
      services.permissions.checkPermission('microphone').then(status => {
        if (status !== 'denied') {
          setIsMicrophoneDenied(status === 'blocked');
        }
      }, services.crashReporter.reportError);
    }
  }, [services, isVisible]);

  return { recorder, recording, isMicrophoneDenied };
}
