import { Button } from '@ui/shared/components/Button';
import { Chip } from '@ui/shared/components/Chip';
import { createThemedStyles, opacities, sizes, spacing } from '@ui/shared/theme';
import { useState, type ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';

import type { DevApp } from '../DevApp';
import { DevControls } from './DevControls';

/** A tab at the edge of a phone's screen that opens the dev controls. */
export function DevControlsOverlay({ devApp }: { devApp: DevApp }): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip label="Dev" style={styles.tab} onPress={() => setIsOpen(true)} />
      <Modal visible={isOpen} animationType="slide" onRequestClose={() => setIsOpen(false)}>
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <Button label="Back to the app" onPress={() => setIsOpen(false)} />
          <DevControls devApp={devApp} />
        </ScrollView>
      </Modal>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  tab: { position: 'absolute', top: '50%', right: -spacing.sm, opacity: opacities.pressed },
  panel: { backgroundColor: colors.background },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: sizes.listRow },
}));
