import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUploadProgress } from '../../hooks/mediaUploads';
import { useUploadStatus } from '../../hooks/uploadStatus';
import type { MediaUpload } from '../../stores/mediaUploads';
import { IconCircle } from '../ui/IconCircle';
import { TileProgressBar } from '../ui/TileProgressBar';

/** Covers the tile of a photo that is not on the server yet. */
export function PhotoUploadBadge({ upload }: { upload: MediaUpload }): ReactNode {
  const { icon, tone, label } = useUploadStatus(upload);
  const fraction = useUploadProgress(upload.id);
  return (
    <View accessible role="img" aria-label={label} style={styles.overlay}>
      <IconCircle icon={icon} tone={tone} size={32} />
      {fraction !== null && <TileProgressBar fraction={fraction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
