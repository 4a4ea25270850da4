import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';
import SteeringWheel from 'lucide-react-native/icons/steering-wheel';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FieldError,
  IconButton,
  Notice,
  RouteSummary,
  Row,
  SegmentedControl,
  Stack,
  type RouteEndpoint,
} from '../../../components';
import { useFormatters } from '../../../i18n';
import { usePlacePicker } from '../../places';
import type { TripFormValues } from './tripFormValues';

interface RouteFieldsProps {
  control: Control<TripFormValues>;
  isLocked: boolean;
}

/** The role, origin and destination: the fields that a trip's rides lock. */
export function RouteFields(props: RouteFieldsProps) {
  const { control, isLocked } = props;
  const { t } = useTranslation('trips', { keyPrefix: 'form' });
  const role = useController({ control, name: 'role' });
  const origin = useEndpointField('origin', props);
  const destination = useEndpointField('destination', props);
  const swapEndpoints = (): void => {
    origin.setPlace(destination.place);
    destination.setPlace(origin.place);
  };

  return (
    <>
      {isLocked && <Notice tone="neutral" icon={Lock} message={t('locked')} />}
      <SegmentedControl
        label={t('role')}
        options={[
          { value: 'driver', label: t('roles.driver'), icon: SteeringWheel },
          { value: 'rider', label: t('roles.rider'), icon: Footprints },
        ]}
        value={role.field.value}
        onChange={role.field.onChange}
        // A ride can be accepted while the form is open, so a changed value must stay revertible.
        isDisabled={isLocked && !role.fieldState.isDirty}
      />
      <FieldError message={role.fieldState.error?.message} />
      <Card>
        <Row gap="s">
          <Stack flex={1}>
            <RouteSummary origin={origin.endpoint} destination={destination.endpoint} />
          </Stack>
          {!isLocked && (
            <IconButton
              variant="tinted"
              icon={ArrowDownUp}
              label={t('swap')}
              onPress={swapEndpoints}
            />
          )}
        </Row>
      </Card>
    </>
  );
}

function useEndpointField(name: 'origin' | 'destination', { control, isLocked }: RouteFieldsProps) {
  const { t } = useTranslation('trips', { keyPrefix: 'form' });
  const { formatIntersection } = useFormatters();
  const { openPlaceSearch } = usePlacePicker();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: t(`errors.${name}`) },
  });
  const { value: place, onChange: setPlace } = field;

  const selectPlace = (): void => {
    const center = place ? { lat: place.lat, lng: place.lng } : undefined;
    openPlaceSearch({ purpose: name, center, onSelect: setPlace });
  };
  const endpoint: RouteEndpoint = {
    title: place ? formatIntersection(place.label) : t(`endpoints.${name}`),
    subtitle: place ? t('publicArea', { area: place.area }) : t('endpointHint'),
    isPlaceholder: !place,
    error: fieldState.error?.message,
    onPress: isLocked && !fieldState.isDirty ? undefined : selectPlace,
  };
  return { place, setPlace, endpoint };
}
