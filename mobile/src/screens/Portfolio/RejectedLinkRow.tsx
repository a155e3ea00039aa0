import { AlertCard } from '@/components/Alert';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { updateProfile } from '@/queries/profiles';
import { useCurrentUser } from '@/queries/session/currentUser';
import { runAction, showToast } from '@/store/toastStore';
import type { RejectedLink } from '@crewfolk/contract/instagram/posts';
import type { ReactNode } from 'react';

interface Props {
  rejection: RejectedLink;
  onDismiss: () => void;
}

export function RejectedLinkRow({ rejection, onDismiss }: Props): ReactNode {
  const { title, hint, source, handle } = rejection;
  const currentHandle = useCurrentUser().instagramHandle;

  async function saveHandle(): Promise<void> {
    await updateProfile({ instagramHandle: handle });
    showToast(`@${handle} is now on your profile`);
    onDismiss();
  }

  return (
    <AlertCard message={`${title}. ${hint}`}>
      <ListRow
        title={title}
        subtitle={hint}
        subtitleColor="error"
        leading={<Icon name="alert-circle-outline" size={26} color="error" />}
        trailing={<IconButton variant="plain" icon="close" label="Dismiss" onPress={onDismiss} />}
      />
      {source !== '' && (
        <AppText variant="detail" color="secondary" numberOfLines={1}>
          {source}
        </AppText>
      )}
      {handle && handle !== currentHandle && (
        <Button
          variant="tonal"
          label={`Use @${handle} as my Instagram`}
          onPress={() => runAction(saveHandle)}
        />
      )}
    </AlertCard>
  );
}
