import Building from 'lucide-react-native/icons/building';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Milestone from 'lucide-react-native/icons/milestone';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Card,
  EmptyState,
  ListGroup,
  Notice,
  QueryContent,
  RowSkeletons,
  type IconComponent,
} from '../../components';
import { useAnnouncement } from '../../hooks';
import { useFormatters } from '../../i18n';
import type { GeocodePrecision, GeocodeResult, GeocodeResultPage } from '../../services/api';
import type { PlaceMode } from '../../store';
import { requiresPin } from './pinLabels';
import { OutsideSummary } from './PinSummary';
import { PlaceRow } from './PlaceRow';
import { usePlaceSearch } from './usePlaceSearch';

const PRECISION_ICONS: Record<GeocodePrecision, IconComponent> = {
  address: MapPin,
  intersection: Milestone,
  landmark: Building,
  street: Route,
  area: LandPlot,
  zip: LandPlot,
};

/** A house number with too little of its street to search for: "1200", "1200 W", "1200 W. S". */
const INCOMPLETE_ADDRESS = /^\d+(\s+[a-z]\.?){0,2}$/i;

interface ResultListProps {
  text: string;
  mode: PlaceMode;
  onSelect: (result: GeocodeResult) => void;
  onOpenMap: () => void;
}

/** The results for `text`, with their loading, empty and error states. */
export function SearchResults(props: ResultListProps) {
  const query = usePlaceSearch(props.text);
  return (
    <QueryContent query={query} skeleton={<RowSkeletons />}>
      {page => <ResultList {...props} page={page} />}
    </QueryContent>
  );
}

function ResultList({
  page,
  text,
  mode,
  onSelect,
  onOpenMap,
}: ResultListProps & { page: GeocodeResultPage }) {
  const { t } = useTranslation('places');
  const { formatIntersection } = useFormatters();
  const { items, isOutsideServiceArea } = page;
  useAnnouncement(
    isOutsideServiceArea ? t('outside.title') : t('search.resultCount', { count: items.length }),
  );

  const describeResult = (result: GeocodeResult): string => {
    const area = result.area !== result.label && result.area;
    const accuracy = requiresPin(result, mode)
      ? t('needsPin')
      : result.isApproximate && t('approximate');
    return [area, t(`precision.${result.precision}`), accuracy].filter(Boolean).join(' · ');
  };

  if (items.length === 0 && isOutsideServiceArea) {
    return (
      <EmptyState
        illustration="trafficCone"
        title={t('outside.title')}
        message={t('outside.message')}
      />
    );
  }
  if (items.length === 0 && INCOMPLETE_ADDRESS.test(text)) {
    return <Notice tone="neutral" icon={Lightbulb} message={t('search.streetHint')} />;
  }
  if (items.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
        action={{ label: t('chooseOnMap'), icon: MapIcon, variant: 'tinted', onPress: onOpenMap }}
      />
    );
  }
  return (
    <>
      {isOutsideServiceArea && (
        <Card>
          <OutsideSummary />
        </Card>
      )}
      <View role="group" aria-label={t('search.results')}>
        <ListGroup>
          {items.map(result => (
            <PlaceRow
              key={`${result.label} ${result.lat} ${result.lng}`}
              icon={PRECISION_ICONS[result.precision]}
              title={formatIntersection(result.label)}
              subtitle={describeResult(result)}
              onPress={() => onSelect(result)}
            />
          ))}
          <PlaceRow icon={MapIcon} tone="primary" title={t('chooseOnMap')} onPress={onOpenMap} />
        </ListGroup>
      </View>
    </>
  );
}
