import { DELETION_EFFECT_NAMES } from '@tebdila/locales/legal-texts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccountMutation } from '../../../data/api/users-api';
import { endSession } from '../../../data/session/session-slice';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { Footer } from '../../components/layout/Footer';
import { ListCard } from '../../components/layout/ListCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useAppDispatch } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';
import type { ScreenProps } from '../../navigation/route-types';
import { ExplanationRow } from './ExplanationRow';

const EFFECT_STYLES = {
  profile: { icon: 'user-x', tone: 'danger' },
  content: { icon: 'trash-2', tone: 'danger' },
  deals: { icon: 'calendar-x', tone: 'danger' },
  reviews: { icon: 'star', tone: 'neutral' },
} as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const dispatch = useAppDispatch();
  const [deleteAccount] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    await deleteAccount().unwrap();
    navigation.popToTop();
    dispatch(endSession());
    showToast({ message: t('accountDeletion.done') });
  }

  return (
    <Screen background="canvas">
      <ScreenHeader title={t('accountDeletion.title')} />
      <ScrollBody>
        <Text role="heading" variant="title">
          {t('accountDeletion.heading')}
        </Text>
        <ListCard>
          {DELETION_EFFECT_NAMES.map(name => (
            <ExplanationRow
              key={name}
              {...EFFECT_STYLES[name]}
              title={t(`accountDeletion.effects.${name}.title`)}
              text={t(`accountDeletion.effects.${name}.text`)}
            />
          ))}
        </ListCard>
      </ScrollBody>
      <Footer>
        <Button label={t('accountDeletion.delete')} variant="danger" onPress={() => setIsConfirming(true)} />
        <Button label={t('accountDeletion.keep')} variant="link" isCompact onPress={navigation.goBack} />
      </Footer>
      {isConfirming && (
        <ConfirmationSheet
          title={t('accountDeletion.confirmTitle')}
          consequences={[{ icon: 'triangle-alert', text: t('accountDeletion.confirmMessage') }]}
          confirmLabel={t('accountDeletion.confirm')}
          confirmVariant="danger"
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
