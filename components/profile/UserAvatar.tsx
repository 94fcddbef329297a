import type { ReactElement } from 'react';

import { MediaImage } from '@/components/media';
import { Avatar } from '@/components/ui';

type Props = { name: string; photoUrl?: string | null; size?: number };

/** The profile photo, or the initial of `name` when there is none or it cannot be loaded. */
export function UserAvatar({ name, photoUrl, size = 40 }: Props): ReactElement {
  const initial = <Avatar name={name} size={size} />;
  if (!photoUrl) return initial;
  return (
    <MediaImage
      thumbnail
      url={photoUrl}
      fallback={initial}
      className="rounded-full"
      style={{ width: size, height: size }}
    />
  );
}
