import { AppText } from '@ui/shared/components/AppText';
import { IconButton } from '@ui/shared/components/IconButton';
import { LightStatusBar } from '@ui/shared/components/LightStatusBar';
import { Row } from '@ui/shared/components/Stack';
import { ProtectedImage } from '@ui/shared/media/ProtectedImage';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { createThemedStyles, spacing } from '@ui/shared/theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ZoomableView } from '../components/ZoomableView';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { photos, initialIndex } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];

  return (
    <SafeAreaView style={styles.screen}>
      <LightStatusBar />
      <Row style={styles.toolbar}>
        <IconButton
          icon="close"
          color="onHero"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <AppText role="heading" variant="bodyStrong" color="onHero" isFlexible>
          {t('media.photoPosition', { position: index + 1, total: photos.length })}
        </AppText>
        {photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              color="onHero"
              label={t('media.previousPhoto')}
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <IconButton
              icon="chevron-right"
              color="onHero"
              label={t('media.nextPhoto')}
              isDisabled={index === photos.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </>
        )}
      </Row>
      {photo && (
        <ZoomableView key={photo.id}>
          {/* The thumbnail is already cached, so it shows while the full photo loads, and offline. */}
          {photo.thumbnailUrl && <ProtectedImage path={photo.thumbnailUrl} resizeMode="contain" />}
          <ProtectedImage path={photo.url} resizeMode="contain" />
        </ZoomableView>
      )}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.photoBackdrop },
  toolbar: { padding: spacing.xs },
}));
