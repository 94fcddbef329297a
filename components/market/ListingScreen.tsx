import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Byline } from '@/components/community/Byline';
import { useContentMenu } from '@/components/community/use-content-menu';
import { AttachmentGallery } from '@/components/media';
import { Button, Callout, Card, IconButton, Row, RowGroup, Screen, SegmentedControl, Text } from '@/components/ui';
import type { Listing } from '@/lib/api/generated/madang.schemas';
import { useFormatter } from '@/lib/hooks/use-formatter';
import { useDeleteListing, useOpenChat, useSetListingState } from '@/lib/hooks/use-market';
import { useProfile } from '@/lib/hooks/use-profile';
import { navigateBack } from '@/lib/utils/navigation';

import { ListingPrice, useListingStateOptions } from './ListingParts';

function StateSwitch({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const change = useSetListingState(listing.id);
  return (
    <>
      <Text variant="caption" className="text-center">
        {t('market.stateHint')}
      </Text>
      <SegmentedControl
        options={useListingStateOptions()}
        value={listing.state}
        onChange={(state) => change.mutate(state)}
      />
    </>
  );
}

function ChatButton({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const opening = useOpenChat();
  const isSold = listing.state === 'sold';
  return (
    <Button
      icon={isSold ? undefined : 'chat-outline'}
      label={t(isSold ? 'market.errors.listing_closed' : 'market.openChat')}
      disabled={isSold}
      loading={opening.isPending}
      onPress={() => opening.mutate(listing.id, { onSuccess: (chat) => router.push(`/chats/${chat.id}`) })}
    />
  );
}

export function ListingScreen({
  listing,
  onRefresh,
}: {
  listing: Listing;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { id, seller, removalReason } = listing;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const profile = useProfile();
  const openContentMenu = useContentMenu();
  const deletion = useDeleteListing();
  const isSeller = seller?.id === profile.id;
  const isRemoved = removalReason !== undefined;

  function openMenu(): void {
    openContentMenu({
      kind: 'listing',
      id,
      author: seller,
      onEdit: () => router.push(`/market/${id}/edit`),
      onDelete: () => deletion.mutate(id, { onSuccess: navigateBack }),
      onUnavailable: navigateBack,
    });
  }

  return (
    <Screen
      onRefresh={onRefresh}
      actions={!isRemoved && <IconButton icon="dots-horizontal" label={t('market.listingMenu')} onPress={openMenu} />}
      footer={
        profile.access === 'resident' &&
        !isRemoved &&
        (isSeller ? <StateSwitch listing={listing} /> : <ChatButton listing={listing} />)
      }
    >
      {isRemoved && (
        <Callout
          tone="danger"
          icon="alert-circle-outline"
          message={t('moderation.removedNotice', { reason: removalReason })}
        />
      )}
      <AttachmentGallery urls={listing.photoUrls} />
      <Card>
        <Text role="heading" variant="section">
          {listing.title}
        </Text>
        <ListingPrice variant="title" price={listing.price} state={isRemoved ? undefined : listing.state} />
        {listing.description !== '' && <Text selectable>{listing.description}</Text>}
      </Card>
      <Card>
        <Byline member={seller} details={[t('market.verifiedSeller'), formatter.formatAge(listing.createdAt)]} />
      </Card>
      {isSeller && listing.chatCount > 0 && (
        <RowGroup>
          <Row
            icon="chat-outline"
            title={t('market.chatCount', { count: listing.chatCount })}
            onPress={() => router.push('/chats')}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
