import { useNavigation } from '@react-navigation/native';
import { getAllowedReportActions, REPORT_REASONS, type ReportDetail } from '@tebdila/domain/schemas/report';
import { formatTimeAgo } from '@tebdila/locales/date-formats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VoicePlayer } from '../../../data/chat/voice-player';
import { Button } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { Tag } from '../../components/base/Tag';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { Column, Row } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import { SPACING } from '../../theme/metrics';
import { MemberSummary } from '../safety/MemberSummary';
import type { ReportDecision } from './ReportDecisionSheet';
import { ReportedListing } from './ReportedListing';
import { ReportedMessages } from './ReportedMessages';

const TARGET_ICONS = { listing: 'tag', user: 'user', message: 'message-circle' } as const;
const ACTION_VARIANTS = { dismiss: 'neutral', remove: 'tinted', suspend: 'danger' } as const;

interface ReportActionsProps {
  report: ReportDetail;
  onDecide: (decision: ReportDecision) => void;
}

function ReportActions({ report, onDecide }: ReportActionsProps): ReactElement {
  const { t } = useTranslation();
  if (report.action !== null) {
    return (
      <>
        <Notice tone="neutral" icon="gavel" message={t(`reviewer.outcomes.${report.action}`)} />
        {report.isReportedUserSuspended && (
          <Button
            label={t('reviewer.liftSuspension')}
            variant="tinted"
            isCompact
            onPress={() => onDecide('liftSuspension')}
          />
        )}
      </>
    );
  }
  return (
    <Row gap="sm" style={styles.actions}>
      {getAllowedReportActions(report.targetType).map(action => (
        <Button
          key={action}
          label={t(`reviewer.actions.${action}`)}
          variant={ACTION_VARIANTS[action]}
          isCompact
          onPress={() => onDecide(action)}
          style={styles.action}
        />
      ))}
    </Row>
  );
}

export function ReportCard({
  report,
  player,
  onDecide,
}: ReportActionsProps & { player: VoicePlayer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language, formatMemberName, joinParts } = useFormatters();
  const { targetType, reportedUser } = report;
  const presetReason = REPORT_REASONS.find(code => code === report.reason);
  const timeAgo = formatTimeAgo(report.createdAt, useNow(), language);

  return (
    <Card gap="md">
      <Column>
        <Row gap="sm">
          <Column isFlexible>
            <Text role="heading" variant={presetReason ? 'heading' : 'label'}>
              {presetReason ? t(`report.reasons.${presetReason}`) : report.reason}
            </Text>
          </Column>
          <Tag tone="primary" icon={TARGET_ICONS[targetType]} label={t(`reviewer.targets.${targetType}`)} />
        </Row>
        <Text variant="caption" color="muted">
          {joinParts(t('reviewer.reportedBy', { name: formatMemberName(report.reporter) }), timeAgo)}
        </Text>
      </Column>
      {report.details !== null && <Text isAlignedByScript>{report.details}</Text>}
      <Divider />
      <Touchable
        aria-label={formatMemberName(reportedUser)}
        onPress={() => navigation.navigate('MemberProfile', { userId: reportedUser.id })}
      >
        <MemberSummary member={reportedUser}>
          {report.isReportedUserSuspended && <Tag tone="danger" label={t('reviewer.suspended')} />}
          <Icon name="chevron-right" size={18} color="muted" />
        </MemberSummary>
      </Touchable>
      {targetType === 'listing' && <ReportedListing listing={report.listing} />}
      {report.messages.length > 0 && <ReportedMessages report={report} player={player} />}
      <ReportActions report={report} onDecide={onDecide} />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
