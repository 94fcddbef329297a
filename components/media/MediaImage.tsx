import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';
import { buildApiUrl, getAccessToken } from '@/lib/api/client';
import { useSession } from '@/lib/api/session';
import { useOnline } from '@/lib/hooks/use-online';
import { joinClasses } from '@/lib/utils/class-names';

type Props = {
  /** A `/media/…` URL, or the URI of a local file. */
  url: string;
  /** Omit it for a decorative image. */
  label?: string;
  thumbnail?: boolean;
  contentFit?: 'cover' | 'contain';
  /** Replaces the icon that a failed image shows. */
  fallback?: ReactNode;
  /** Give the size and the corner radius here or in `style`. */
  className?: string;
  style?: StyleProp<ViewStyle>;
};

/** A photo from the server, loaded with the user's token and cached for offline reading. */
export function MediaImage(props: Props): ReactElement {
  const { url, label, thumbnail, contentFit = 'cover', fallback, className, style } = props;
  const accessToken = useSession((session) => session.tokens?.accessToken);
  const isOnline = useOnline();
  const source = useMemo(() => {
    if (!url.startsWith('/media/')) return { uri: url };
    const path = thumbnail ? `${url}?thumbnail=true` : url;
    return { uri: buildApiUrl(path), cacheKey: path, headers: { Authorization: `Bearer ${accessToken}` } };
  }, [url, thumbnail, accessToken]);
  // A failed image loads again after a token refresh or a change of connectivity.
  const attemptKey = `${url} ${accessToken} ${isOnline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const hasFailed = failedAttemptKey === attemptKey;

  useEffect(() => {
    // Refreshes an expiring token. When that fails, the placeholder stays.
    if (hasFailed) getAccessToken().catch(() => undefined);
  }, [hasFailed]);

  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      className={joinClasses(
        'items-center justify-center overflow-hidden',
        contentFit === 'cover' && 'bg-surfaceMuted',
        className,
      )}
      style={style}
    >
      {hasFailed ? (
        (fallback ?? <Icon name="image-off-outline" color="textSecondary" />)
      ) : (
        <Image
          source={source}
          recyclingKey={url}
          accessibilityLabel=""
          contentFit={contentFit}
          draggable={false}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
