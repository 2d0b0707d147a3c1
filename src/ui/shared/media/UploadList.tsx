import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Stack';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../theme';
import type { Upload, Uploads } from './useUploads';

const LABEL_WIDTH = 96;

function UploadStatus({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (upload.hasFailed) {
    return (
      <AppText variant="caption" color="danger">
        {t('media.uploadFailed')}
      </AppText>
    );
  }
  if (upload.attachment) {
    return (
      <AppText variant="caption" color="textSecondary">
        {t('media.uploadReady')}
      </AppText>
    );
  }
  const percent = Math.round(100 * upload.progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('media.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

function PreparingStatus({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row style={styles.item}>
      <View style={styles.preview}>
        <ActivityIndicator color={colors.primary} />
      </View>
      <AppText variant="label" isFlexible>
        {t('media.preparing')}
      </AppText>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('media.cancelPreparing')}
        onPress={onCancel}
      />
    </Row>
  );
}

function UploadCards({ uploads }: { uploads: Uploads }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {uploads.items.map(upload => (
        <Row key={upload.id} gap="xs" style={styles.item}>
          <View style={styles.preview}>
            {upload.file.kind === 'pdf' ? (
              <Icon name="file-pdf-box" size="large" color="danger" />
            ) : (
              <Image source={{ uri: upload.file.uri }} style={StyleSheet.absoluteFill} />
            )}
          </View>
          <Column gap="xxs" style={styles.label}>
            <AppText variant="label" numberOfLines={1}>
              {upload.file.name}
            </AppText>
            <UploadStatus upload={upload} />
          </Column>
          {upload.hasFailed && (
            <IconButton
              icon="refresh"
              color="primary"
              label={t('media.retryUpload')}
              onPress={() => uploads.retryUpload(upload)}
            />
          )}
          <IconButton
            icon="close"
            color="textSecondary"
            label={t(upload.attachment ? 'media.removeAttachment' : 'media.cancelUpload')}
            onPress={() => uploads.removeUpload(upload)}
          />
        </Row>
      ))}
    </ScrollView>
  );
}

export function UploadList({ uploads }: { uploads: Uploads }): ReactNode {
  return (
    <>
      {uploads.items.length > 0 && <UploadCards uploads={uploads} />}
      {uploads.picker.isPreparing && <PreparingStatus onCancel={uploads.picker.cancelPick} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { gap: spacing.sm },
  item: {
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  preview: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.surfaceRaised,
  },
  label: { width: LABEL_WIDTH, marginLeft: spacing.xs },
  track: {
    height: sizes.bar,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { height: sizes.bar, backgroundColor: colors.primary },
}));
