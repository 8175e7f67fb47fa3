import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ThumbnailTabs } from '../components/photos/ThumbnailTabs';
import { ZoomablePhoto } from '../components/photos/ZoomablePhoto';
import { Screen } from '../components/ui/Screen';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import type { AnyPhoto } from '../types/photo';

type PhotoViewerScreenProps = StaticScreenProps<{ photos: readonly AnyPhoto[]; initialIndex: number }>;

export function PhotoViewerScreen({ route }: PhotoViewerScreenProps): ReactNode {
  const { photos, initialIndex } = route.params;
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];

  function changeIndex(indexChange: number): void {
    setIndex(Math.min(Math.max(index + indexChange, 0), photos.length - 1));
  }

  return (
    <Screen>
      <ScreenHeader isModal title={t('photos.position', { number: index + 1, total: photos.length })} />
      {photo && <ZoomablePhoto key={photo.id} photo={photo} onSwipe={changeIndex} />}
      <ScreenFooter>
        <ThumbnailTabs photos={photos} selectedIndex={index} onSelect={setIndex} />
      </ScreenFooter>
    </Screen>
  );
}
