// What place search shows before the user types.

import Briefcase from 'lucide-react-native/icons/briefcase';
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
import { useWorkPlace } from './useWorkPlace';

interface PlaceShortcutsProps {
  mode: PlaceMode;
  hasHomeAndWork: boolean;
  onSelect: (place: Place) => void;
  onOpenMap: () => void;
}

export function PlaceShortcuts({ mode, hasHomeAndWork, onSelect, onOpenMap }: PlaceShortcutsProps) {
  const { t } = useTranslation('places');
  const { formatIntersection } = useFormatters();
  const dispatch = useAppDispatch();
  const home = useHomePlace();
  const work = useWorkPlace();
  const shortcuts = [
    { title: t('home'), icon: House, place: home },
    { title: t('work'), icon: Briefcase, place: work },
  ].flatMap(({ place, ...row }) => (hasHomeAndWork && place ? [{ ...row, place }] : []));
  const recentPlaces = useAppSelector(state => selectRecentPlaces(state, mode)).filter(
    place => !shortcuts.some(shortcut => isSamePlace(place, shortcut.place)),
  );

  return (
    <>
      <ListGroup>
        {shortcuts.map(({ title, icon, place }) => (
          <PlaceRow
            key={title}
            icon={icon}
            tone="primary"
            title={title}
            subtitle={formatIntersection(place.label)}
            onPress={() => onSelect(place)}
          />
        ))}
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
