import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { selectIsOffline } from '../../../data/connection/connection-slice';
import { queueDraft, reopenDraft, type Draft } from '../../../data/drafts/drafts-slice';
import { Button } from '../../components/base/Button';
import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Footer } from '../../components/layout/Footer';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column } from '../../components/layout/Stack';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { SPACING } from '../../theme/metrics';
import { DRAFT_STATUS_APPEARANCES } from './draft-status';
import { UploadList } from './UploadList';

/** A draft that is being sent, waits for a connection, or has failed. Leaving the screen does not cancel it. */
export function SubmissionProgress({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pendingStatus = useAppSelector(selectIsOffline) ? 'queued' : 'sending';
  const status = draft.status === 'failed' ? 'failed' : pendingStatus;

  return (
    <>
      <ScrollBody>
        <Column aria-live="polite" gap="sm" style={styles.summary}>
          <IconCircle size={72} {...DRAFT_STATUS_APPEARANCES[status]} />
          <Text role="heading" variant="title" isCentered>
            {t(`publishing.titles.${status}`)}
          </Text>
          <Text color="muted" isCentered>
            {t(`publishing.messages.${status}`)}
          </Text>
        </Column>
        <ErrorNotice error={draft.error} />
        <UploadList draft={draft} />
      </ScrollBody>
      <Footer style={styles.footer}>
        {status !== 'sending' && (
          <Button label={t('common.edit')} variant="tinted" onPress={() => dispatch(reopenDraft(draft.id))} />
        )}
        {status === 'failed' ? (
          <Button
            label={t('common.retry')}
            icon="refresh-cw"
            onPress={() => dispatch(queueDraft(draft.id))}
            style={styles.mainButton}
          />
        ) : (
          <Button
            label={t('common.keepBrowsing')}
            variant={status === 'sending' ? 'tinted' : 'primary'}
            onPress={navigation.goBack}
            style={styles.mainButton}
          />
        )}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', padding: SPACING.lg },
  footer: { flexDirection: 'row' },
  mainButton: { flex: 1 },
});
