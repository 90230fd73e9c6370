import { getAllowedMeetingActions } from '@tebdila/domain/meeting-rules';
import type { Meeting } from '@tebdila/domain/schemas/meeting';
import { formatDayAtTime, formatTimePattern } from '@tebdila/locales/date-formats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetMeetingQuery } from '../../../../data/api/meetings-api';
import { selectUserId } from '../../../../data/session/session-slice';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { RowsSkeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Stack';
import { useFormatters } from '../../../hooks/use-formatters';
import { useNow } from '../../../hooks/use-now';
import { useAppSelector } from '../../../hooks/use-store';
import { TONES } from '../../../theme/colors';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { MeetingButtons } from './MeetingButtons';

const STATUS_TONES = {
  proposed: TONES.primary,
  accepted: TONES.success,
  declined: TONES.neutral,
  cancelled: TONES.neutral,
  expired: TONES.neutral,
};

function MeetingDetails({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useFormatters();
  const userId = useAppSelector(selectUserId);
  const nowMs = useNow();
  const actions = userId === null ? [] : getAllowedMeetingActions(meeting, { userId, nowMs });
  const status = meeting.status === 'proposed' && actions.length === 0 ? 'expired' : meeting.status;
  const isClosed = status !== 'proposed' && status !== 'accepted';
  const { foreground, fill } = STATUS_TONES[status];

  return (
    <Card gap="md" style={styles.card}>
      <Row gap="md">
        <Column aria-hidden style={[styles.calendar, { backgroundColor: colors[fill] }]}>
          <Text variant="tab" color={foreground} isCentered>
            {formatTimePattern(meeting.at, 'ddd', language).toUpperCase()}
          </Text>
          <Text variant="title" color={foreground} isCentered>
            {formatTimePattern(meeting.at, 'D', language)}
          </Text>
        </Column>
        <Column isFlexible>
          <Text variant="caption" color={status === 'accepted' ? 'success' : 'muted'}>
            {t(`meeting.statuses.${status}`)}
          </Text>
          <Text variant="label" color={isClosed ? 'muted' : 'text'} style={isClosed && styles.closed}>
            {formatDayAtTime(meeting.at, nowMs, language)}
          </Text>
          {/* Deleting an account erases the place. */}
          {meeting.place !== '' && (
            <Row gap="xs">
              <Icon name="map-pin" size={14} color="muted" />
              <Text selectable variant="small" color="muted" style={styles.place}>
                {meeting.place}
              </Text>
            </Row>
          )}
        </Column>
      </Row>
      <MeetingButtons meetingId={meeting.id} actions={actions} />
    </Card>
  );
}

export function MeetingCard({ meetingId }: { meetingId: string }): ReactElement {
  const { currentData: meeting, error, refetch } = useGetMeetingQuery(meetingId);
  if (meeting) {
    return <MeetingDetails meeting={meeting} />;
  }
  return error ? <ErrorNotice error={error} onRetry={refetch} /> : <RowsSkeleton rowCount={1} />;
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  calendar: { minWidth: 56, padding: SPACING.sm, paddingBottom: SPACING.xs, borderRadius: RADII.field },
  closed: { textDecorationLine: 'line-through' },
  place: { flex: 1 },
});
