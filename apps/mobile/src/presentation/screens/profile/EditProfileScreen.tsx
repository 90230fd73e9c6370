import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { formatMobileNumber } from '@tebdila/domain/phone-numbers';
import {
  isVerificationLostByRename,
  profileFieldsSchema,
  type Account,
  type ProfileFields,
} from '@tebdila/domain/schemas/user';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateAccountMutation } from '../../../data/api/users-api';
import { selectAccount } from '../../../data/session/session-slice';
import { Button } from '../../components/base/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useAppSelector } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';
import { ProfileAvatar } from './ProfileAvatar';
import { ProfileFormFields } from './ProfileFormFields';

function EditProfileForm({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const [updateAccount, update] = useUpdateAccountMutation();
  const [unconfirmedFields, setUnconfirmedFields] = useState<ProfileFields | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const form = useForm({
    resolver: zodResolver(profileFieldsSchema),
    defaultValues: { displayName: account.displayName, wilaya: account.wilaya },
  });

  usePreventRemove(form.formState.isDirty && !update.isSuccess, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (update.isSuccess) {
      showToast({ message: t('profile.saved') });
      navigation.goBack();
    }
  }, [navigation, showToast, t, update.isSuccess]);

  const saveProfile = form.handleSubmit(async fields => {
    if (isVerificationLostByRename(account, fields.displayName)) {
      setUnconfirmedFields(fields);
    } else {
      await updateAccount(fields);
    }
  });

  return (
    <>
      <ScrollBody>
        <ProfileAvatar member={account} />
        <FormProvider {...form}>
          <ProfileFormFields />
        </FormProvider>
        <Notice
          tone="neutral"
          icon="lock"
          message={t('profile.contactIsPrivate', {
            contact: account.phone
              ? formatMobileNumber(account.phone).replaceAll(' ', '\u00A0')
              : account.email,
          })}
        />
      </ScrollBody>
      <Footer>
        {!unconfirmedFields && <ErrorNotice error={update.error} />}
        <Button label={t('common.save')} isLoading={update.isLoading} onPress={saveProfile} />
      </Footer>
      {unconfirmedFields && (
        <ConfirmationSheet
          title={t('profile.renameTitle')}
          consequences={[
            {
              icon: 'badge-x',
              text: t(
                account.verified === 'approved'
                  ? 'profile.renameRemovesBadge'
                  : 'profile.renameCancelsVerification',
              ),
            },
            { icon: 'id-card', text: t('profile.renameVerifyAgain') },
          ]}
          confirmLabel={t('profile.renameConfirm')}
          confirmVariant="danger"
          onConfirm={() => updateAccount(unconfirmedFields).unwrap()}
          onClose={() => setUnconfirmedFields(null)}
        />
      )}
      {blockedAction && (
        <ConfirmationSheet
          title={t('profile.discardTitle')}
          consequences={[{ icon: 'pencil-off', text: t('profile.discardConsequence') }]}
          confirmLabel={t('profile.discardConfirm')}
          confirmVariant="danger"
          onConfirm={async () => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAppSelector(selectAccount);
  return (
    <Screen>
      <ScreenHeader title={t('profile.edit')} />
      {account && <EditProfileForm account={account} />}
    </Screen>
  );
}
