import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { retryConnection, selectIsOffline } from '../../../data/connection/connection-slice';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { Notice } from './Notice';

/** Goes under a screen's header. Renders nothing while online. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  if (!isOffline) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="wifi-off"
      message={t('common.offline')}
      action={{ label: t('common.retry'), onPress: () => dispatch(retryConnection()) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm } });
