import type { Language } from '@tebdila/domain/languages';
import type { Notification } from '@tebdila/domain/schemas/notification';

import { getTranslator } from './translator';

/** The sentence of a notification, for the list, the banner, push, SMS and mail. */
export function formatNotificationText({ type, actor, listing }: Notification, language: Language): string {
  const t = getTranslator(language);
  const actorName = actor?.isDeleted ? t('member.deleted') : actor?.displayName;
  return t(`notifications.texts.${type}`, {
    name: actorName ?? t('notifications.unknownActor'),
    // The title is empty once the seller's account is deleted.
    title: listing?.title || t('listingStatuses.deleted'),
  });
}
