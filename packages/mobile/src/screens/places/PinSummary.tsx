// Names the pin's position, or says why it has no name.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Move from 'lucide-react-native/icons/move';
import { useTranslation } from 'react-i18next';

import {
  IconCircle,
  Row,
  Skeleton,
  SkeletonBlock,
  Stack,
  Text,
  type IconComponent,
} from '../../components';
import { useAnnouncement } from '../../hooks';
import { useFormatters } from '../../i18n';
import { radius, sizes, type Tone } from '../../theme';
import type { PinState } from './usePin';

export function PinSummary({ state }: { state: PinState }) {
  const { t } = useTranslation('places');
  const { formatIntersection } = useFormatters();
  const formatNear = (label: string): string =>
    t('pin.near', { intersection: formatIntersection(label) });

  switch (state.status) {
    case 'loading':
      return <SummarySkeleton />;
    case 'unplaced':
      return (
        <SummaryRow
          icon={Move}
          title={t('pin.unplacedTitle')}
          subtitle={t('pin.unplacedMessage')}
        />
      );
    case 'outside':
      return <OutsideSummary />;
    case 'error':
      return <SummaryRow icon={CircleAlert} tone="danger" title={t('pin.errorTitle')} />;
    case 'ready': {
      const { place, labelKind, nearestIntersection } = state;
      if (labelKind === 'area') {
        const subtitle = nearestIntersection ? formatNear(nearestIntersection.label) : undefined;
        return (
          <SummaryRow
            icon={MapPin}
            title={t('pin.unnamed', { area: place.area })}
            subtitle={subtitle}
          />
        );
      }
      const title =
        labelKind === 'nearby' ? formatNear(place.label) : formatIntersection(place.label);
      return <SummaryRow icon={MapPin} title={title} subtitle={place.area} />;
    }
  }
}

export function OutsideSummary() {
  const { t } = useTranslation('places');
  return (
    <SummaryRow
      icon={MapPinOff}
      tone="warning"
      title={t('outside.title')}
      subtitle={t('outside.message')}
    />
  );
}

interface SummaryRowProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  subtitle?: string;
}

function SummaryRow({ icon, tone, title, subtitle }: SummaryRowProps) {
  useAnnouncement([title, subtitle].filter(Boolean).join('. '));
  return (
    <Row accessible gap="m">
      <IconCircle icon={icon} tone={tone} />
      <Stack flex={1}>
        <Text variant="subheader">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

function SummarySkeleton() {
  return (
    <Skeleton>
      <Row gap="m">
        <SkeletonBlock
          width={sizes.touchTarget}
          height={sizes.touchTarget}
          borderRadius={radius.full}
        />
        <Stack flex={1} gap="s">
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="40%" height={10} />
        </Stack>
      </Row>
    </Skeleton>
  );
}
