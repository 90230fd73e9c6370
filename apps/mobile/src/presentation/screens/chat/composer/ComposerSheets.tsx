import type { ListingSummary } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutboxScope } from '../../../../data/outbox/outbox-slice';
import type { ListRowProps } from '../../../components/layout/ListRow';
import { MenuSheet } from '../../../components/sheets/MenuSheet';
import { OfferComposerSheet } from '../../offers/OfferComposerSheet';
import { MeetingSheet } from '../meetings/MeetingSheet';

export type ComposerSheetName = 'menu' | 'meeting' | 'offer';

interface ComposerSheetsProps {
  name: ComposerSheetName;
  scope: OutboxScope;
  listing: ListingSummary;
  /** Opens another sheet, or closes this one for null. */
  onChange: (name: ComposerSheetName | null) => void;
  onSendPhotos: (source: 'camera' | 'gallery') => void;
}

/** The menu of the composer's plus button, and the sheets that it leads to. */
export function ComposerSheets({
  name,
  scope,
  listing,
  onChange,
  onSendPhotos,
}: ComposerSheetsProps): ReactElement {
  const { t } = useTranslation();

  function closeSheet(): void {
    onChange(null);
  }

  if (name === 'meeting') {
    return <MeetingSheet conversationId={scope.conversationId} onClose={closeSheet} />;
  }
  if (name === 'offer') {
    return <OfferComposerSheet listingId={listing.id} onClose={closeSheet} />;
  }

  const items: ListRowProps[] = [
    { icon: 'camera', label: t('chat.takePhoto'), onPress: () => onSendPhotos('camera') },
    { icon: 'image', label: t('chat.chooseFromGallery'), onPress: () => onSendPhotos('gallery') },
    { icon: 'calendar-plus', label: t('meeting.propose'), onPress: () => onChange('meeting') },
  ];
  if (listing.sellerId !== scope.userId && (listing.status === 'active' || listing.status === 'reserved')) {
    items.push({ icon: 'tag', label: t('offerForm.title'), onPress: () => onChange('offer') });
  }
  return <MenuSheet title={t('chat.add')} items={items} onClose={closeSheet} />;
}
