import type { Language } from '@tebdila/domain/languages';
import type { Notification } from '@tebdila/domain/schemas/notification';

import { getTranslator, isolateValue, markDirection } from './translator';

/** Keeps the end of the sentence within a banner, a push and a short SMS. */
const MAX_QUOTED_TITLE_LENGTH = 40;

interface SentencePart {
  text: string;
  /** True for the member's name and the listing's title. */
  isEmphasized: boolean;
}

function truncateTitle(title: string): string {
  const characters = [...title];
  if (characters.length <= MAX_QUOTED_TITLE_LENGTH) {
    return title;
  }
  const prefix = characters.slice(0, MAX_QUOTED_TITLE_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}

export function formatNotificationParts(
  { type, actor, listing }: Notification,
  language: Language,
): SentencePart[] {
  const t = getTranslator(language);
  const actorName = actor?.isDeleted ? t('member.deleted') : actor?.displayName;
  const valuesByPlaceholder = new Map([
    ['{{name}}', actorName ?? t('notifications.unknownActor')],
    // The title is empty once the seller's account is deleted.
    ['{{title}}', listing?.title ? truncateTitle(listing.title) : t('notifications.unknownListing')],
  ]);

  const template = t(`notifications.texts.${type}`, { skipInterpolation: true });
  const segments = template.split(/(\{\{\w+\}\})/).filter(segment => segment !== '');
  return segments.map((segment, index) => {
    const value = valuesByPlaceholder.get(segment);
    const text = value === undefined ? segment : isolateValue(value, language);
    return { text: index === 0 ? markDirection(text, language) : text, isEmphasized: value !== undefined };
  });
}

/** The sentence of a notification, for the list, the banner, push, SMS and mail. */
export function formatNotificationText(notification: Notification, language: Language): string {
  return formatNotificationParts(notification, language)
    .map(part => part.text)
    .join('');
}
