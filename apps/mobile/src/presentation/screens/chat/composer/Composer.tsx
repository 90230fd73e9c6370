import { MAX_MESSAGE_LENGTH } from '@tebdila/domain/limits';
import type { ListingSummary } from '@tebdila/domain/schemas/listing';
import { messageBodySchema } from '@tebdila/domain/schemas/message';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RecordingMode } from '../../../../data/chat/voice-recorder';
import { selectComposerText, setComposerText, type OutboxScope } from '../../../../data/outbox/outbox-slice';
import { IconButton } from '../../../components/base/IconButton';
import { Notice } from '../../../components/feedback/Notice';
import { Row } from '../../../components/layout/Stack';
import { useServices } from '../../../hooks/use-services';
import { useAppDispatch, useAppSelector } from '../../../hooks/use-store';
import { ChatFooter } from '../ChatFooter';
import { ComposerInput } from './ComposerInput';
import { ComposerSheets, type ComposerSheetName } from './ComposerSheets';
import { QuickReplies } from './QuickReplies';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';
import { useMessageSending } from './use-message-sending';
import { useVoiceRecording } from './use-voice-recording';

interface ComposerProps {
  scope: OutboxScope;
  listing: ListingSummary;
  onRecordingStart: () => void;
}

/** Only this component subscribes to the typed text and the recording, so neither renders a message row. */
export function Composer({ scope, listing, onRecordingStart }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics, permissions } = useServices();
  const [openSheet, setOpenSheet] = useState<ComposerSheetName | null>(null);
  const { sendContent, sendPhotos } = useMessageSending(scope);
  const { recorder, recording, isMicrophoneDenied } = useVoiceRecording(sendContent);
  const text = useAppSelector(state => selectComposerText(state, scope));
  const { data: body } = messageBodySchema.safeParse(text);
  const excessLength = text.trim().length - MAX_MESSAGE_LENGTH;

  function changeText(nextText: string): void {
    dispatch(setComposerText({ ...scope, text: nextText }));
  }

  function sendText(): void {
    if (body !== undefined) {
      changeText('');
      sendContent({ type: 'text', body });
    }
  }

  function startRecording(mode: RecordingMode): void {
    haptics.triggerFeedback('impact');
    onRecordingStart();
    recorder.startRecording(mode);
  }

  return (
    <>
      {text === '' && !recording && (
        <QuickReplies scope={scope} listing={listing} onSend={sendContent} onOpenSheet={setOpenSheet} />
      )}
      <ChatFooter>
        {excessLength > 0 && (
          <Notice tone="danger" icon="circle-alert" message={t('chat.tooLong', { count: excessLength })} />
        )}
        {isMicrophoneDenied && text === '' && (
          <Notice
            tone="neutral"
            icon="mic-off"
            message={t('voice.denied')}
            action={{ label: t('common.openSettings'), onPress: () => permissions.openSettings() }}
          />
        )}
        <Row gap="sm" style={styles.controls}>
          {recording ? (
            <RecordingBar recording={recording} onCancel={recorder.cancelRecording} />
          ) : (
            <>
              <IconButton icon="plus" label={t('chat.add')} onPress={() => setOpenSheet('menu')} />
              <ComposerInput
                text={text}
                onChangeText={changeText}
                onChoosePhotos={() => sendPhotos('gallery')}
              />
            </>
          )}
          {text === '' && !isMicrophoneDenied ? (
            <RecordButton
              recording={recording}
              onStart={startRecording}
              onFinish={recorder.finishRecording}
              onCancel={recorder.cancelRecording}
            />
          ) : (
            <IconButton
              icon="send-horizontal"
              variant="primary"
              label={t('chat.send')}
              isDisabled={body === undefined}
              onPress={sendText}
            />
          )}
        </Row>
      </ChatFooter>
      {openSheet && (
        <ComposerSheets
          name={openSheet}
          scope={scope}
          listing={listing}
          onChange={setOpenSheet}
          onSendPhotos={sendPhotos}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ controls: { alignItems: 'flex-end' } });
