// What place search shows before the user types.

import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import { ListGroup, Notice, Section } from '../../components';
import { useFormatters } from '../../i18n';
import {
  clearRecentPlaces,
  isSamePlace,
  selectRecentPlaces,
  useAppDispatch,
  useAppSelector,
  type Place,
  type PlaceMode,
} from '../../store';
import { PlaceRow } from './PlaceRow';
import { useHomePlace } from './useHomePlace';

interface PlaceShortcutsProps {
  mode: PlaceMode;
  hasHomeShortcut: boolean;
  onSelect: (place: Place) => void;
  onOpenMap: () => void;
}

export function PlaceShortcuts({
  mode,
  hasHomeShortcut,
  onSelect,
  onOpenMap,
}: PlaceShortcutsProps) {
  const { t } = useTranslation('places');
  const { formatIntersection } = useFormatters();
  const dispatch = useAppDispatch();
  const homePlace = useHomePlace();
  const home = hasHomeShortcut ? homePlace : undefined;
  const recentPlaces = useAppSelector(state => selectRecentPlaces(state, mode)).filter(
    place => !home || !isSamePlace(place, home),
  );

  return (
    <>
      <ListGroup>
        {home && (
          <PlaceRow
            icon={House}
            tone="primary"
            title={t('home')}
            subtitle={formatIntersection(home.label)}
            onPress={() => onSelect(home)}
          />
        )}
        <PlaceRow icon={MapIcon} tone="primary" title={t('chooseOnMap')} onPress={onOpenMap} />
      </ListGroup>
      {recentPlaces.length === 0 ? (
        <Notice tone="neutral" icon={Lightbulb} message={t(`search.tip.${mode}`)} />
      ) : (
        <Section
          title={t('recent')}
          action={{ label: t('clearRecent'), onPress: () => dispatch(clearRecentPlaces()) }}
        >
          <ListGroup>
            {recentPlaces.map(place => (
              <PlaceRow
                key={`${place.label} ${place.area}`}
                icon={Clock}
                title={
                  place.label === place.area
                    ? t('pin.unnamed', { area: place.area })
                    : formatIntersection(place.label)
                }
                subtitle={place.label === place.area ? undefined : place.area}
                onPress={() => onSelect(place)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
