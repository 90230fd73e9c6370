import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { ReportQueue } from './ReportQueue';
import { VerificationQueue } from './VerificationQueue';

export function ReviewerScreen(): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<'verifications' | 'reports'>('verifications');

  return (
    <Screen background="canvas">
      <ScreenHeader title={t('reviewer.title')} />
      <OfflineBanner />
      <View style={styles.tabs}>
        <SegmentedControl
          options={[
            { value: 'verifications', label: t('reviewer.verifications'), icon: 'badge-check' },
            { value: 'reports', label: t('reviewer.reports'), icon: 'flag' },
          ]}
          value={queue}
          onChange={setQueue}
        />
      </View>
      {queue === 'verifications' ? <VerificationQueue /> : <ReportQueue />}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm } });
