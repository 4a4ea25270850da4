import Search from 'lucide-react-native/icons/search';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  IconButton,
  IntersectionMarker,
  MapSheetScreen,
  PointMarker,
  Stack,
  Text,
} from '../../../components';
import { useFormatters } from '../../../i18n';
import { api } from '../../../services/api';
import { usePlacePicker } from '../../places';
import { PendingRequestLink } from '../PendingRequestLink';
import type { Stop } from '../stops';
import { DatesField } from './DatesField';
import { DetailFields } from './DetailFields';
import { MeetingPointField } from './MeetingPointField';
import type { RequestFormContext } from './requestFormValues';
import { getMeetDate, groupDatesByWeek } from './schedule';
import { useRequestForm } from './useRequestForm';

export const FORM_MAP_RATIO = 0.29;

const OPTION_COUNT = 2;
const FIELD_NAMES = ['meetingPoint', 'rideDates', 'meetTime', 'dropOffPoint', 'note'] as const;

/** Returns the first suggestions, with `selectedPoint` always among them. */
function listOptions(suggestions: readonly Stop[], selectedPoint: Stop | undefined): Stop[] {
  const options = suggestions.slice(0, OPTION_COUNT);
  if (!selectedPoint || options.some(({ label }) => label === selectedPoint.label)) return options;
  return [selectedPoint, ...options].slice(0, OPTION_COUNT);
}

/** Composes a rider's request or a driver's offer. */
export function RequestForm(context: RequestFormContext) {
  const { match, myTrip, offer } = context;
  const { t } = useTranslation('requests');
  const { formatDate, formatIntersection } = useFormatters();
  const { openPlaceSearch, openPinPicker } = usePlacePicker();
  const origin = { lat: myTrip.originLat, lng: myTrip.originLng };
  const suggestionQuery = api.useListIntersectionsQuery(origin);
  const suggestions = suggestionQuery.currentData?.items ?? [];
  const form = useRequestForm(context, suggestions[0]);
  const { control, errors, meetingPoint, setMeetingPoint, rideDates, submitForm } = form;
  const meetTime = useWatch({ control, name: 'meetTime' });
  const options = listOptions(suggestions, meetingPoint);
  const alternatives = options.filter(({ label }) => label !== meetingPoint?.label);
  const invalidField = FIELD_NAMES.find(fieldName => errors[fieldName]);
  const name = match.neighbor.firstName;

  const pickerOptions = {
    purpose: 'meeting',
    center: meetingPoint ? { lat: meetingPoint.lat, lng: meetingPoint.lng } : origin,
    onSelect: setMeetingPoint,
  } as const;
  const openSearch = (): void => openPlaceSearch(pickerOptions);

  const getSubmitLabel = (): string => {
    const [firstDate] = rideDates;
    const dateCount = rideDates.length;
    if (!firstDate) return t(`form.submit.${myTrip.role}.noDate`);
    if (dateCount > 1) return t(`form.submit.${myTrip.role}.severalDates`, { dateCount });
    const date = formatDate(getMeetDate(firstDate, match.driverWindowStart, meetTime));
    return t(`form.submit.${myTrip.role}.oneDate`, { date });
  };

  const markers = (
    <>
      {alternatives.map(point => (
        <PointMarker
          key={point.label}
          kind="alternative"
          coordinates={point}
          accessibilityLabel={formatIntersection(point.label)}
          onPress={() => setMeetingPoint(point)}
        />
      ))}
      {meetingPoint && <IntersectionMarker coordinates={meetingPoint} label={meetingPoint.label} />}
    </>
  );

  const footer = form.conflictingRequest ? (
    <PendingRequestLink request={form.conflictingRequest} neighborName={name} />
  ) : (
    <>
      {/* On a small screen the invalid field can be outside the viewport. */}
      <ErrorNotice message={invalidField && t(`form.errors.summaries.${invalidField}`)} />
      <ErrorNotice message={form.formError} onRetry={submitForm} />
      <Button
        requiresNetwork
        label={getSubmitLabel()}
        isLoading={form.isSubmitting}
        isDisabled={!meetingPoint && suggestionQuery.isFetching}
        onPress={submitForm}
      />
    </>
  );

  return (
    <MapSheetScreen
      mapRatio={FORM_MAP_RATIO}
      mapLabel={t('form.map')}
      framedPoints={[meetingPoint ?? origin]}
      overlays={markers}
      actions={
        <IconButton
          variant="floating"
          icon={Search}
          label={t('form.search')}
          onPress={openSearch}
        />
      }
      isSheetExpanded={form.hasSubmitFailed}
      footer={footer}
    >
      <Stack>
        <MeetingPointField
          suggestionQuery={suggestionQuery}
          options={options}
          value={meetingPoint}
          error={errors.meetingPoint?.message}
          myRole={myTrip.role}
          neighborName={name}
          onChange={setMeetingPoint}
          onOpenSearch={openSearch}
          onOpenPinPicker={() => openPinPicker(pickerOptions)}
        />
        <DatesField
          weeks={groupDatesByWeek(match, meetTime)}
          value={rideDates}
          error={errors.rideDates?.message}
          onChange={form.setRideDates}
        />
      </Stack>
      <Stack gap="s">
        <DetailFields control={control} match={match} myTrip={myTrip} />
        <Text variant="caption" color="textMuted">
          {offer && `${t('form.replacesOffer', { name })} `}
          {t('form.consent', { name })}
        </Text>
      </Stack>
    </MapSheetScreen>
  );
}
