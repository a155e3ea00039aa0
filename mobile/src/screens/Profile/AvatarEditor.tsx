import { Avatar } from '@/components/Avatar';
import { ImageEditor } from '@/components/ImageEditor';
import { updateProfile } from '@/queries/profiles';
import { useCurrentUser } from '@/queries/session/currentUser';
import type { ReactNode } from 'react';

export function AvatarEditor(): ReactNode {
  const user = useCurrentUser();
  return (
    <ImageEditor
      noun="photo"
      uploadScope="avatar"
      hasImage={user.avatarUrl !== null}
      onSave={(avatarUrl) => updateProfile({ avatarUrl })}
    >
      <Avatar person={user} size={88} />
    </ImageEditor>
  );
}
