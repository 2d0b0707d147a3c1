import { Skeleton, SkeletonBlock } from '@ui/shared/components/Skeleton';
import { sizes } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function ConversationSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="60%" height={sizes.touchTarget} radius="card" />
      <SkeletonBlock width="75%" height={sizes.listRow} radius="card" />
      <View style={styles.ownMessage}>
        <SkeletonBlock width="55%" height={sizes.touchTarget} radius="card" />
      </View>
      <SkeletonBlock width="45%" height={sizes.touchTarget} radius="card" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ ownMessage: { alignItems: 'flex-end' } });
