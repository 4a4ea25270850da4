// Selects a point by moving the map under a fixed pin.

import Milestone from 'lucide-react-native/icons/milestone';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BackButton,
  Button,
  Chip,
  IntersectionMarker,
  OfflineBar,
  Stack,
  Text,
} from '../../components';
import { FIXED_CONTENT_FONT_SCALE, MaxFontScaleContext } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { usePlatform } from '../../platform';
import { createThemedStyles, radius, shadows, spacing, useTheme } from '../../theme';
import { CenterPin } from './CenterPin';
import { requiresPin } from './pinLabels';
import { PinSummary } from './PinSummary';
import { usePin } from './usePin';
import { getPlaceMode, usePlaceSubmission } from './usePlaceSubmission';

export function PinPickerScreen({ route: { params } }: RootScreenProps<'PinPicker'>) {
  const { t } = useTranslation(['places', 'common']);
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { formatIntersection } = useFormatters();
  const { MapView } = usePlatform().map;
  const { initialPoint, state, movePin } = usePin(params);
  const submitPlace = usePlaceSubmission(params);
  const [panelHeight, setPanelHeight] = useState(0);

  const mode = getPlaceMode(params);
  const hint = params.result && !requiresPin(params.result, mode) ? 'confirm' : mode;
  const isReady = state.status === 'ready';
  const nearbyIntersection =
    isReady && state.labelKind !== 'exact' ? state.nearestIntersection : null;
  // Only the first height counts, because a change of the map's padding resets its camera.
  const measurePanel = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setPanelHeight(height => height || layout.height);

  return (
    <View style={styles.screen}>
      <MapView
        accessibilityLabel={t('pin.mapLabel')}
        framedPoints={initialPoint ? [initialPoint] : []}
        padding={{ bottom: panelHeight }}
        colorScheme={scheme}
        onCenterChange={movePin}
      >
        {nearbyIntersection && (
          <IntersectionMarker coordinates={nearbyIntersection} label={nearbyIntersection.label} />
        )}
      </MapView>
      <CenterPin bottomInset={panelHeight} />
      <View style={[styles.controls, { paddingTop: insets.top + spacing.m }]}>
        <BackButton variant="floating" />
        <OfflineBar />
        {nearbyIntersection && mode === 'intersection' && (
          <View style={styles.shortcut}>
            <Chip
              icon={Milestone}
              label={t('pin.selectNearest', {
                intersection: formatIntersection(nearbyIntersection.label),
              })}
              onPress={() => submitPlace(nearbyIntersection)}
            />
          </View>
        )}
      </View>
      <View
        onLayout={measurePanel}
        style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.m) }]}
      >
        <Stack gap="xs">
          <Text role="heading" variant="header" maxFontSizeMultiplier={FIXED_CONTENT_FONT_SCALE}>
            {t(`titles.${params.purpose}`)}
          </Text>
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={FIXED_CONTENT_FONT_SCALE}>
            {t(`pin.hints.${hint}`)}
          </Text>
        </Stack>
        <View style={styles.summary}>
          <MaxFontScaleContext value={FIXED_CONTENT_FONT_SCALE}>
            <PinSummary state={state} />
          </MaxFontScaleContext>
        </View>
        {state.status === 'error' ? (
          <Button
            variant="tinted"
            icon={RotateCw}
            label={t('common:actions.retry')}
            onPress={state.retry}
          />
        ) : (
          <Button
            label={t(`pin.confirm.${mode}`)}
            isDisabled={!isReady}
            onPress={() => isReady && submitPlace(state.place)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  controls: { flex: 1, gap: spacing.s, paddingHorizontal: spacing.l, pointerEvents: 'box-none' },
  // The bottom margin keeps the map's logo visible.
  shortcut: { alignSelf: 'center', maxWidth: '100%', marginTop: 'auto', marginBottom: spacing.xxl },
  panel: {
    gap: spacing.m,
    padding: spacing.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
  },
  // Fits a two-line title, so that the panel keeps its height as the label changes.
  summary: { minHeight: 64, justifyContent: 'center' },
}));
