import type { MeetingAction } from '@tebdila/domain/meeting-rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApplyMeetingActionMutation } from '../../../../data/api/meetings-api';
import { Button } from '../../../components/base/Button';
import { Row } from '../../../components/layout/Stack';
import { ConfirmationSheet } from '../../../components/sheets/ConfirmationSheet';
import { useToast } from '../../../hooks/use-toast';

const ANSWERS = [
  { action: 'decline', variant: 'neutral' },
  { action: 'accept', variant: 'accept' },
] as const;

interface MeetingButtonsProps {
  meetingId: string;
  actions: readonly MeetingAction[];
}

export function MeetingButtons({ meetingId, actions }: MeetingButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [applyMeetingAction, { isLoading, originalArgs }] = useApplyMeetingActionMutation();
  const [isCancellationOpen, setIsCancellationOpen] = useState(false);

  if (actions.length === 0) {
    return null;
  }
  if (actions.includes('accept')) {
    return (
      <Row gap="sm">
        {ANSWERS.map(({ action, variant }) => (
          <Button
            key={action}
            isCompact
            variant={variant}
            label={t(`meeting.${action}`)}
            isLoading={isLoading && originalArgs?.action === action}
            isDisabled={isLoading && originalArgs?.action !== action}
            onPress={() => applyMeetingAction({ meetingId, action }).unwrap().catch(showError)}
            style={styles.answer}
          />
        ))}
      </Row>
    );
  }
  return (
    <>
      <Button
        isCompact
        variant="neutral"
        label={t('meeting.cancel')}
        onPress={() => setIsCancellationOpen(true)}
      />
      {isCancellationOpen && (
        <ConfirmationSheet
          title={t('meeting.cancelTitle')}
          consequences={[
            { icon: 'bell', text: t('meeting.cancelNotifies') },
            { icon: 'calendar-plus', text: t('meeting.cancelAllowsAnother') },
          ]}
          confirmLabel={t('meeting.confirmCancel')}
          confirmVariant="danger"
          cancelLabel={t('meeting.keep')}
          onConfirm={() => applyMeetingAction({ meetingId, action: 'cancel' }).unwrap()}
          onClose={() => setIsCancellationOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ answer: { flex: 1 } });
