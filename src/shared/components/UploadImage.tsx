import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getAdapters } from '@/lib/adapters';
import { useSession } from '@/lib/SessionContext';
import { colors } from '@/lib/theme';

interface UploadImageProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  uploadId: string;
  size: 'thumbnail' | 'full';
  label: string;
}

/** A stored photo, which the server sends only with the session's token. */
export function UploadImage({
  uploadId,
  size,
  label,
  style,
  ...props
}: UploadImageProps): ReactNode {
  const { token } = useSession();
  const source = useMemo(
    () => ({
      uri: `${getAdapters().apiUrl}/uploads/${uploadId}?size=${size}`,
      // Without it, Android's cache key would include the token, which changes at each launch.
      cacheKey: `${uploadId}-${size}`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [uploadId, size, token],
  );
  return (
    <Image
      source={source}
      recyclingKey={uploadId}
      accessible
      accessibilityLabel={label}
      style={[styles.placeholder, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { backgroundColor: colors.disabled } });
