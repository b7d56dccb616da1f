import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { parentsSprites } from '../../assets/images/parents';
import { useStoreSelector } from '../../context/storeHooks';
import { useBackAction } from '../../navigation/useBackAction';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { COLOURS, SPACING } from '../../ui/tokens';
import { CornerBranch } from './CornerBranch';
import { Illustration } from './Illustration';
import { SaveFailureNotice } from './SaveFailureNotice';
import { useIsInputBlocked } from './useIsInputBlocked';

const MAX_CONTENT_WIDTHS = { narrow: 640, wide: 1040 } as const;
/** In a lower window, the title and the footer scroll with the content, beside the exit button. */
const MIN_REGULAR_WINDOW_HEIGHT = 500;
export const MAX_TITLE_FONT_SCALE = 1.3;
const FLOWER_BORDER_HEIGHT = 72;

interface ParentPageProps {
  testID: string;
  title: string;
  /** `close` leaves the parent screens; `back` returns to the previous one. */
  exitKind?: 'back' | 'close';
  /** Called by the top-left button and by Android's back action. */
  onExit(): void;
  contentWidth?: keyof typeof MAX_CONTENT_WIDTHS;
  scrollViewRef?: Ref<ScrollView>;
  /** The main action, pinned below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen behind the gate: header, scrolling content and the failure notice. */
export function ParentPage(props: ParentPageProps): ReactNode {
  const { testID, title, exitKind = 'back', onExit, contentWidth = 'narrow', footer } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const isFocused = useIsFocused();
  const isInputBlocked = useIsInputBlocked();
  const isNoticeShown = useStoreSelector((state) => state.hasWriteFailed) && isFocused;
  const [isScrolled, setIsScrolled] = useState(false);
  useBackAction(onExit);

  const pinnedFooter = isCompact ? undefined : footer;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const columnStyle = [
    styles.column,
    { maxWidth: MAX_CONTENT_WIDTHS[contentWidth], paddingBottom: insets.bottom + SPACING.sm },
  ];
  const titleText = (
    <Text
      role="heading"
      variant="display"
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      style={isCompact ? styles.compactTitle : styles.title}
    >
      {title}
    </Text>
  );

  return (
    <View testID={testID} style={styles.page}>
      <CornerBranch />
      {/* Android draws edge to edge and does not resize the window, so it needs the padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.body,
          isCompact && styles.compactBody,
          sideInsets,
          { paddingTop: insets.top },
        ]}
      >
        <View
          style={
            isCompact ? styles.compactHeader : [styles.header, isScrolled && styles.dividedHeader]
          }
        >
          <IconButton
            testID={`${exitKind}-button`}
            icon={exitKind}
            label={t(`parents.common.${exitKind}`)}
            onPress={onExit}
          />
          {!isCompact && titleText}
        </View>
        <ScrollView
          ref={props.scrollViewRef}
          testID="page-scroll-view"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.sm)}
          style={styles.body}
          contentContainerStyle={[columnStyle, styles.content]}
        >
          {isCompact && titleText}
          {props.children}
          {isCompact && footer}
          {footer === undefined && (
            <Illustration
              asset={parentsSprites.flowerBorder}
              height={FLOWER_BORDER_HEIGHT}
              style={styles.flowerBorder}
            />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
      {(isNoticeShown || pinnedFooter !== undefined) && (
        <View style={[styles.footer, sideInsets]}>
          <View style={columnStyle}>
            {isNoticeShown && <SaveFailureNotice />}
            {pinnedFooter}
          </View>
        </View>
      )}
      {isInputBlocked && (
        <View testID="input-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLOURS.page },
  body: { flex: 1 },
  compactBody: { flexDirection: 'row' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + SPACING.xs,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  dividedHeader: { borderColor: COLOURS.edge },
  compactHeader: { paddingLeft: SPACING.md, paddingTop: SPACING.md },
  title: { flexShrink: 1 },
  compactTitle: {
    marginTop: SPACING.lg - SPACING.xs,
    marginHorizontal: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
  },
  content: { flexGrow: 1, gap: SPACING.lg },
  flowerBorder: { alignSelf: 'center', marginTop: 'auto' },
  footer: { borderTopWidth: 1, borderColor: COLOURS.edge },
});
