import MapPin from 'lucide-react-native/icons/map-pin';
import Milestone from 'lucide-react-native/icons/milestone';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  FieldError,
  ListGroup,
  ListRow,
  Notice,
  OptionCard,
  Row,
  Skeleton,
  SkeletonBlock,
  Stack,
  Text,
  TextLink,
  useActionMenu,
  type QueryResult,
} from '../../../components';
import { useFormatters } from '../../../i18n';
import type { IntersectionPage, Role } from '../../../services/api';
import { radius, spacing } from '../../../theme';
import type { Stop } from '../stops';

const OPTION_HEIGHT = 70;

interface MeetingPointFieldProps {
  suggestionQuery: QueryResult<IntersectionPage>;
  /** The points shown as cards. The other suggestions are in a menu. */
  options: readonly Stop[];
  value: Stop | undefined;
  error?: string;
  myRole: Role;
  neighborName: string;
  onChange: (point: Stop) => void;
  onOpenSearch: () => void;
  onOpenPinPicker: () => void;
}

/** The form's heading and the choice of the meeting intersection. */
export function MeetingPointField(props: MeetingPointFieldProps) {
  const { suggestionQuery, options, value, onChange } = props;
  const { t } = useTranslation(['requests', 'common']);
  const { formatIntersection } = useFormatters();
  const showMenu = useActionMenu();
  const suggestions = suggestionQuery.currentData?.items;
  const isLoading = !suggestions && suggestionQuery.isFetching;

  const describePoint = ({ walkingMinutes, area }: Stop): string => {
    if (walkingMinutes === undefined) {
      return area ?? t('form.offeredPoint', { name: props.neighborName });
    }
    return props.myRole === 'driver'
      ? t('form.nearOrigin')
      : t('form.walkingTime', { minutes: walkingMinutes });
  };

  const pickerActions = [
    { label: t('form.search'), icon: Search, onPress: props.onOpenSearch },
    { label: t('form.pin'), icon: MapPin, onPress: props.onOpenPinPicker },
  ];
  const suggestionActions = (suggestions ?? [])
    .filter(point => options.every(({ label }) => label !== point.label))
    .map(point => ({
      label: formatIntersection(point.label),
      subtitle: describePoint(point),
      icon: Milestone,
      onPress: () => onChange(point),
    }));
  const openMenu = (): void =>
    showMenu({ title: t('form.meetingPoint'), actions: [...suggestionActions, ...pickerActions] });
  const retryAction = { label: t('common:actions.retry'), onPress: suggestionQuery.refetch };

  return (
    <Stack>
      <Row isWrapping justify="space-between">
        <Text role="heading" variant="header">
          {t('form.title')}
        </Text>
        {options.length > 0 && <TextLink label={t('form.moreIntersections')} onPress={openMenu} />}
      </Row>
      {options.length > 0 && (
        <Stack role="radiogroup" aria-label={t('form.meetingPoint')} gap="s">
          {options.map(point => (
            <OptionCard
              key={point.label}
              title={formatIntersection(point.label)}
              subtitle={describePoint(point)}
              isSelected={point.label === value?.label}
              onPress={() => onChange(point)}
            />
          ))}
        </Stack>
      )}
      {options.length === 0 && isLoading && (
        <Skeleton>
          <Stack gap="s">
            <SkeletonBlock height={OPTION_HEIGHT} borderRadius={radius.card} />
            <SkeletonBlock height={OPTION_HEIGHT} borderRadius={radius.card} />
          </Stack>
        </Skeleton>
      )}
      {options.length === 0 && !isLoading && (
        <Stack gap="s">
          <Notice
            tone="neutral"
            icon={Milestone}
            message={suggestions ? t('form.noSuggestions') : t('form.suggestionsFailed')}
            action={suggestions ? undefined : retryAction}
          />
          <ListGroup>
            {pickerActions.map(({ label, ...action }) => (
              <ListRow key={label} title={label} {...action} />
            ))}
          </ListGroup>
        </Stack>
      )}
      {props.error !== undefined && (
        <View style={styles.error}>
          <FieldError message={props.error} />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ error: { marginTop: spacing.s } });
