import { useEffect, useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';
import { COLOURS, RADII, SPACING } from './tokens';

const MAX_DIALOG_WIDTH = 460;
/** The second half of a double tap on the button that opened the dialog must not confirm it. */
const INPUT_DELAY_MS = 400;

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that loses data. It is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const safeAreaMargins = { marginTop: top, marginBottom: bottom };
  const [isInputBlocked, setIsInputBlocked] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsInputBlocked(false), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      // Without this, an iPhone rotates to portrait while a modal is open.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.scrollContent}>
        <Card
          testID="confirm-dialog"
          style={[styles.dialog, safeAreaMargins]}
          onAccessibilityEscape={onCancel}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text colour={COLOURS.secondaryText}>{message}</Text>
          <View style={[styles.actions, isInputBlocked && styles.blockedActions]}>
            <View style={styles.action}>
              <Button testID="cancel-button" label={cancelLabel} onPress={onCancel} />
            </View>
            <View style={styles.action}>
              <Button
                testID="confirm-button"
                variant="destructive"
                label={confirmLabel}
                onPress={onConfirm}
              />
            </View>
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLOURS.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
  },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    padding: SPACING.lg,
    gap: SPACING.sm,
    borderRadius: RADII.panel,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: SPACING.sm,
    gap: SPACING.sm + SPACING.xs,
  },
  blockedActions: { pointerEvents: 'none' },
  action: { flexGrow: 1, maxWidth: '100%' },
});
