import { navigationRef } from '@/navigation/actions';
import { useCurrentUser } from '@/queries/session/currentUser';
import type { ColorName } from '@/theme/colors';
import type { User } from '@crewfolk/contract/profiles';
import type { ReactNode } from 'react';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export function describeOwnHandle({ instagramHandle, isInstagramConfirmed, isInstagramDisputed }: User): {
  subtitle: string;
  subtitleColor: ColorName;
} {
  if (isInstagramConfirmed)
    return { subtitle: 'Confirmed as yours. No other member can list it.', subtitleColor: 'success' };
  if (isInstagramDisputed)
    return {
      subtitle: 'Another member lists this handle too. Confirm it and it will show on your profile only.',
      subtitleColor: 'warning',
    };
  const subtitle = instagramHandle
    ? 'Not confirmed yet. Until it is, anyone can list this handle.'
    : 'Confirm your handle, so people know that it is yours.';
  return { subtitle, subtitleColor: 'secondary' };
}

/** Says whether the user's Instagram handle is confirmed, and opens the screen that confirms it. */
export function InstagramStatusRow(): ReactNode {
  return (
    <ListRow
      title="Your Instagram"
      {...describeOwnHandle(useCurrentUser())}
      leading={<Icon name="logo-instagram" color="accent" />}
      onPress={() => navigationRef.navigate('ConfirmInstagram')}
    />
  );
}
