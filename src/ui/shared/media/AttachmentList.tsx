import { createDownloadUrl } from '@data/endpoints/media';
import { useNavigation } from '@react-navigation/native';
import type { Attachment } from '@sidefoot/api-contract';
import { PDF_MIME_TYPE } from '@sidefoot/api-contract/constants';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Column } from '../components/Stack';
import { Touchable } from '../components/Touchable';
import { useServices } from '../context/ServicesContext';
import { useShowError } from '../hooks/useShowError';
import { i18n } from '../i18n';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../theme';
import { ProtectedImage } from './ProtectedImage';

const ASPECT_RATIO = { min: 0.8, max: 1.8 };

interface AttachmentListProps {
  attachments: Attachment[];
  onLongPress?: () => void;
}

function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1024
    ? i18n.t('media.kilobytes', { size: kilobytes })
    : i18n.t('media.megabytes', { size: (kilobytes / 1024).toFixed(1) });
}

function getAspectRatio({ width, height }: Attachment): number {
  return Math.min(ASPECT_RATIO.max, Math.max(ASPECT_RATIO.min, (width ?? 1) / (height ?? 1)));
}

function PdfCard({
  attachment,
  onLongPress,
}: {
  attachment: Attachment;
  onLongPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const showError = useShowError();
  const openMutation = useMutation({
    mutationFn: async () => {
      await Linking.openURL(await createDownloadUrl(api, attachment.id));
    },
    onError: showError,
  });

  return (
    <Touchable
      aria-label={t('media.openFile', { name: attachment.name })}
      disabled={openMutation.isPending}
      style={styles.pdf}
      onPress={() => openMutation.mutate()}
      onLongPress={onLongPress}
    >
      <View style={styles.pdfIcon}>
        <Icon name="file-pdf-box" size="large" color="danger" />
      </View>
      <Column isFlexible>
        <AppText variant="label" numberOfLines={2}>
          {attachment.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('media.pdfDetails', { size: formatFileSize(attachment.sizeBytes) })}
        </AppText>
      </Column>
      {openMutation.isPending ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name="tray-arrow-down" color="textSecondary" />
      )}
    </Touchable>
  );
}

/** Photo thumbnails, which open the viewer, and PDF cards, which open the system's viewer. */
export function AttachmentList({ attachments, onLongPress }: AttachmentListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const photos = attachments.filter(attachment => attachment.mime !== PDF_MIME_TYPE);
  const pdfs = attachments.filter(attachment => attachment.mime === PDF_MIME_TYPE);

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('media.openPhoto', { position: index + 1, total: photos.length })}
          style={[
            styles.photo,
            photos.length === 1
              ? { width: '100%', aspectRatio: getAspectRatio(photo) }
              : styles.photoTile,
          ]}
          onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
          onLongPress={onLongPress}
        >
          <Icon name="image-outline" size="large" color="textSecondary" />
          <ProtectedImage path={photo.thumbnailUrl ?? photo.url} />
        </Touchable>
      ))}
      {pdfs.map(pdf => (
        <PdfCard key={pdf.id} attachment={pdf} onLongPress={onLongPress} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xxs },
  photo: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceRaised },
  photoTile: { flexGrow: 1, flexBasis: '45%', height: 2 * sizes.listRow },
  pdf: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.surface,
  },
  pdfIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
