import { useNavigation } from '@react-navigation/native';
import type { Listing } from '@tebdila/domain/schemas/listing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/base/IconButton';
import type { ListRowProps } from '../../components/layout/ListRow';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useRequireSignIn } from '../../hooks/use-require-sign-in';
import { ListingRemovalSheet } from '../my-listings/ListingRemovalSheet';
import { OwnListingMenu } from '../my-listings/OwnListingMenu';
import { BlockSheet } from '../safety/BlockSheet';
import { ReportSheet } from '../safety/ReportSheet';

type SheetName = 'ownerMenu' | 'archive' | 'delete' | 'safetyMenu' | 'report' | 'block';

interface DetailMenuButtonProps {
  listing: Listing;
  isOwner: boolean;
  variant: 'field' | 'scrim';
}

export function DetailMenuButton({ listing, isOwner, variant }: DetailMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { formatMemberName } = useFormatters();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);

  function closeSheet(): void {
    setSheetName(null);
  }

  const safetyItems: ListRowProps[] = [
    {
      icon: 'shield-check',
      label: t('settings.safetyTips'),
      onPress: () => navigation.navigate('SafetyTips'),
    },
    {
      icon: 'flag',
      label: t('report.titles.listing'),
      onPress: () => requireSignIn('report', () => setSheetName('report')),
    },
    {
      icon: 'ban',
      label: t('listingDetail.block', { name: formatMemberName(listing.seller) }),
      isDestructive: true,
      onPress: () => requireSignIn('report', () => setSheetName('block')),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis"
        variant={variant}
        label={t('common.moreOptions')}
        onPress={() => setSheetName(isOwner ? 'ownerMenu' : 'safetyMenu')}
      />
      {sheetName === 'ownerMenu' && (
        <OwnListingMenu listing={listing} onRequestRemoval={setSheetName} onClose={closeSheet} />
      )}
      {sheetName === 'archive' && (
        <ListingRemovalSheet listing={listing} action="archive" onClose={closeSheet} />
      )}
      {sheetName === 'delete' && (
        <ListingRemovalSheet
          listing={listing}
          action="delete"
          onRemove={navigation.goBack}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'safetyMenu' && (
        <MenuSheet
          title={t('common.moreOptions')}
          subtitle={listing.title}
          headerStart={<Thumbnail url={listing.photos[0]} />}
          items={safetyItems}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'report' && (
        <ReportSheet targetType="listing" targetId={listing.id} onClose={closeSheet} />
      )}
      {sheetName === 'block' && <BlockSheet member={listing.seller} onClose={closeSheet} />}
    </>
  );
}
