import House from 'lucide-react-native/icons/house';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError, ListGroup, ListRow, Text } from '../../components';
import { useFormatters } from '../../i18n';
import { usePlacePicker } from '../places';
import { FieldGroup } from './FieldGroup';
import type { ProfileValues } from './profileValues';

/** Shows the home with the area name that others see, and opens place search. */
export function HomeField({ control }: { control: Control<ProfileValues> }) {
  const { t } = useTranslation('profile');
  const { formatIntersection } = useFormatters();
  const { openPlaceSearch } = usePlacePicker();
  const {
    field: { value: home, onChange },
    fieldState: { error },
  } = useController({ control, name: 'home', rules: { required: t('home.required') } });
  const title = home ? formatIntersection(home.label) : t('home.placeholder');
  const subtitle = home ? t('home.visibility', { area: home.area }) : undefined;

  return (
    <FieldGroup label={t('home.label')}>
      <ListGroup>
        <ListRow
          icon={House}
          color={home ? 'text' : 'primary'}
          title={title}
          subtitle={subtitle}
          accessibilityLabel={[t('home.label'), title, subtitle].filter(Boolean).join(', ')}
          onPress={() =>
            openPlaceSearch({ purpose: 'home', center: home ?? undefined, onSelect: onChange })
          }
        />
      </ListGroup>
      <FieldError message={error?.message} />
      {!home && !error && (
        <Text variant="caption" color="textMuted">
          {t('home.hint')}
        </Text>
      )}
    </FieldGroup>
  );
}
