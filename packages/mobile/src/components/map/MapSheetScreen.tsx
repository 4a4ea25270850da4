import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_CONTENT_FONT_SCALE, MaxFontScaleContext } from '../../hooks';
import { usePlatform, type Coordinates } from '../../platform';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { Footer } from '../layout/Footer';
import { BackButton } from '../layout/Header';
import { ScrollContent } from '../layout/ScrollContent';
import { Row } from '../layout/Stack';
import { OfflineBar } from '../states/OfflineBar';
import type { QueryResult } from '../states/queryResult';
import { Sheet } from './Sheet';
import { useSheetLayout } from './useSheetLayout';

// Moves the framed points up, so that the floating action does not cover the lowest one.
const FLOATING_ACTION_OFFSET = 40;
// Moves a single point down, so that the street signs above it are centered.
const SINGLE_POINT_OFFSET = 56;

interface MapSheetScreenProps {
  /** Describes the map's content to screen readers. */
  mapLabel: string;
  /** The camera frames these between the floating controls and the sheet. */
  framedPoints: readonly Coordinates[];
  overlays?: ReactNode;
  showsUserLocation?: boolean;
  /** The fraction of the window's height that is above the sheet at its default snap point. */
  mapRatio?: number;
  /** Expands the sheet when it becomes true, for example to reveal a field's error. */
  isSheetExpanded?: boolean;
  /** Replaces the row of the back button and `actions`, for example with a floating Card. */
  controls?: ReactNode;
  /** Floating IconButtons opposite the back button. */
  actions?: ReactNode;
  /** A floating Button above the sheet's trailing corner. */
  floatingAction?: ReactNode;
  /** Stays at the top of the sheet while the content scrolls, such as UnderlinedTabs. */
  sheetHeader?: ReactNode;
  /** The primary action; stays below the sheet and above the keyboard. */
  footer?: ReactNode;
  /** The screen's main query, which gives the OfflineBar its data age and Retry. */
  query?: QueryResult<unknown>;
  /** False when the child scrolls and pads itself, like PagedList. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The scaffold of a full-screen map under a draggable sheet. */
export function MapSheetScreen(props: MapSheetScreenProps) {
  const { mapRatio = 0.38, isScrollable = true, controls, footer, children } = props;
  const styles = useStyles();
  const { scheme } = useTheme();
  const { MapView } = usePlatform().map;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const hasFooter = Boolean(footer);
  const { defaultPosition, ...layout } = useSheetLayout(mapRatio, hasFooter);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const sheetPosition = useSharedValue(defaultPosition);
  // The floating action follows the sheet down; the expanding sheet covers it.
  const floatingActionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(sheetPosition.get() - defaultPosition, 0) }],
  }));
  const frameOffset = props.floatingAction ? FLOATING_ACTION_OFFSET : spacing.s;
  const pointOffset = props.framedPoints.length === 1 ? SINGLE_POINT_OFFSET : 0;

  return (
    <KeyboardAvoidingView behavior="padding" enabled={isFocused} style={styles.screen}>
      <View style={styles.container} {...layout.containerProps}>
        <MapView
          accessibilityLabel={props.mapLabel}
          framedPoints={props.framedPoints}
          showsUserLocation={props.showsUserLocation}
          colorScheme={scheme}
          padding={{
            top: Math.max(layout.controlsHeight - frameOffset, 0) + pointOffset,
            bottom: (isCollapsed ? layout.collapsedHeight : layout.defaultHeight) + frameOffset,
          }}
        >
          {props.overlays}
        </MapView>
        <View
          {...layout.controlsProps}
          style={[styles.controls, { paddingTop: insets.top + spacing.m }]}
        >
          {controls === undefined ? (
            <Row justify="space-between" style={styles.buttonRow}>
              <BackButton variant="floating" />
              <Row gap="s">{props.actions}</Row>
            </Row>
          ) : (
            controls
          )}
          <OfflineBar query={props.query} />
        </View>
        <Animated.View
          style={[styles.floatingAction, { bottom: layout.defaultHeight }, floatingActionStyle]}
        >
          <MaxFontScaleContext value={FIXED_CONTENT_FONT_SCALE}>
            {props.floatingAction}
          </MaxFontScaleContext>
        </Animated.View>
        <Sheet
          collapsedHeight={layout.collapsedHeight}
          defaultHeight={layout.defaultHeight}
          expandedHeight={layout.expandedHeight}
          isExpanded={props.isSheetExpanded}
          animatedPosition={sheetPosition}
          onCollapsedChange={setIsCollapsed}
        >
          <View style={styles.sheetHeader}>{props.sheetHeader}</View>
          {isScrollable ? (
            <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
              <ScrollContent scrollViewRef={scrollViewRef} hasFooter={hasFooter}>
                {children}
              </ScrollContent>
            </BottomSheetScrollView>
          ) : (
            children
          )}
          <View style={{ height: layout.footerHeight }} />
        </Sheet>
        {hasFooter && (
          <View {...layout.footerProps} style={styles.footer}>
            <Footer>{footer}</Footer>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  controls: {
    position: 'absolute',
    top: 0,
    left: spacing.l,
    right: spacing.l,
    gap: spacing.s,
    pointerEvents: 'box-none',
  },
  footer: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  buttonRow: { pointerEvents: 'box-none' },
  floatingAction: { position: 'absolute', right: spacing.l, marginBottom: 14 },
  sheetHeader: { minHeight: spacing.xs, paddingHorizontal: spacing.page },
}));
