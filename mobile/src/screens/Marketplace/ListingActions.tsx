import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { IconButton } from '@/components/IconButton';
import { showConfirmation } from '@/components/overlays/ConfirmDialog';
import { showMenu, type MenuItem } from '@/components/overlays/MenuDialog';
import { showReportDialog } from '@/components/ReportDialog';
import { navigationRef } from '@/navigation/actions';
import { closeListing } from '@/queries/marketplace';
import type { ListingDetail } from '@crewfolk/contract/marketplace';
import type { ReactNode } from 'react';
import { useEnquiryState } from './useEnquiryState';

interface Props {
  listing: ListingDetail;
}

function confirmClose(id: string): void {
  showConfirmation({
    title: 'Close this listing?',
    message: 'It leaves the marketplace and takes no new enquiries. You can post it again later.',
    confirmLabel: 'Close listing',
    isDestructive: true,
    saveChange: () => closeListing({ id }),
  });
}

export function ListingMenuButton({ listing, isOwn }: Props & { isOwn: boolean }): ReactNode {
  const { id, title, status, poster } = listing;
  if (isOwn && status !== 'open') return null;
  const item: MenuItem = isOwn
    ? {
        label: 'Close listing',
        icon: 'close-circle-outline',
        isDestructive: true,
        onPress: () => confirmClose(id),
      }
    : {
        label: 'Report listing',
        icon: 'flag-outline',
        onPress: () => showReportDialog({ targetType: 'listing', targetId: id, author: poster }),
      };
  return (
    <IconButton icon="ellipsis-horizontal" label="More options" onPress={() => showMenu(title, [item])} />
  );
}

export function PosterActions({ listing }: Props): ReactNode {
  const params = { listingId: listing.id };
  const isOpen = listing.status === 'open';
  return (
    <ButtonRow
      buttons={[
        {
          label: isOpen ? 'Edit' : 'Post again',
          icon: isOpen ? 'create-outline' : 'copy-outline',
          variant: 'outline',
          onPress: () => navigationRef.navigate(isOpen ? 'EditListing' : 'RepostListing', params),
        },
        {
          label: 'Enquiries',
          icon: 'mail-outline',
          onPress: () => navigationRef.navigate('ListingEnquiries', params),
        },
      ]}
    />
  );
}

export function EnquirerActions({ listing }: Props): ReactNode {
  const { isWaiting, threadId } = useEnquiryState(listing);
  const hasEnquired = isWaiting || threadId !== null;
  if (!hasEnquired && listing.status !== 'open') {
    return (
      <AppText color="secondary" isCentered>
        This listing is closed.
      </AppText>
    );
  }
  return (
    <Button
      label={hasEnquired ? 'Open chat' : 'Enquire'}
      icon="chatbubble-outline"
      onPress={() => navigationRef.navigate('EnquiryChat', { listingId: listing.id })}
    />
  );
}
