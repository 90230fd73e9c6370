import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_MEETING_PLACE_LENGTH } from '@tebdila/domain/limits';
import { meetingPlaceSchema } from '@tebdila/domain/schemas/meeting';
import { formatTimePattern } from '@tebdila/locales/date-formats';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useProposeMeetingMutation } from '../../../../data/api/meetings-api';
import { selectThread } from '../../../../data/api/messages-api';
import { Button } from '../../../components/base/Button';
import { Icon } from '../../../components/base/Icon';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/sheets/Sheet';
import { useNow } from '../../../hooks/use-now';
import { useAppSelector } from '../../../hooks/use-store';
import { MeetingTimeField } from './MeetingTimeField';

const DAY_MS = 24 * 60 * 60 * 1000;

interface MeetingSheetProps {
  conversationId: string;
  onClose: () => void;
}

/** Tomorrow at 15:00 in Algeria. */
function getDefaultMeetingTime(nowMs: number): Date {
  return new Date(`${formatTimePattern(nowMs + DAY_MS, 'YYYY-MM-DD', 'en')}T15:00:00+01:00`);
}

function MeetingForm({ conversationId, onClose }: MeetingSheetProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const [proposeMeeting, { isLoading, error }] = useProposeMeetingMutation();
  const formSchema = z.object({ at: z.date().min(nowMs, 'meeting_in_past'), place: meetingPlaceSchema });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { at: getDefaultMeetingTime(nowMs), place: '' },
  });

  const submitForm = handleSubmit(async ({ at, place }) => {
    const { data: meeting } = await proposeMeeting({ conversationId, at: at.toISOString(), place });
    if (meeting) {
      onClose();
    }
  });

  return (
    <>
      <Controller
        control={control}
        name="at"
        render={({ field, fieldState }) => (
          <MeetingTimeField
            value={field.value}
            errorCode={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="place"
        label={t('meeting.place')}
        placeholder={t('meeting.placePlaceholder')}
        hint={t('meeting.placeHint')}
        lengthLimit={MAX_MEETING_PLACE_LENGTH}
        startAdornment={<Icon name="map-pin" size={20} color="muted" />}
        returnKeyType="done"
      />
      <ErrorNotice error={error} />
      <Button label={t('meeting.send')} isLoading={isLoading} onPress={submitForm} />
    </>
  );
}

export function MeetingSheet(props: MeetingSheetProps): ReactElement {
  const { t } = useTranslation();
  // Read once, because the new proposal reaches the thread before the sheet closes.
  const thread = useAppSelector(state => selectThread(state, props.conversationId));
  const [hasEarlierProposal] = useState(() => thread?.some(message => message.type === 'meeting'));
  return (
    <Sheet
      shouldConfirmDiscard
      title={t('meeting.propose')}
      subtitle={hasEarlierProposal ? t('meeting.replacesOpenOne') : undefined}
      onClose={props.onClose}
    >
      <MeetingForm {...props} />
    </Sheet>
  );
}
