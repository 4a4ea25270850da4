// The request form's meeting time, drop-off point and note.

import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FieldError,
  FormTextField,
  ListGroup,
  ListRow,
  Text,
  useActionMenu,
} from '../../../components';
import { countCharacters, useFormatters } from '../../../i18n';
import { usePlacePicker } from '../../places';
import type { RequestFormContext, RequestFormValues } from './requestFormValues';
import { listMeetTimes } from './schedule';

const MAX_NOTE_LENGTH = 200;

interface DetailFieldsProps extends Pick<RequestFormContext, 'match' | 'myTrip'> {
  control: Control<RequestFormValues>;
}

export function DetailFields({ control, match, myTrip }: DetailFieldsProps) {
  const { t } = useTranslation('requests');
  const { formatIntersection, formatTime } = useFormatters();
  const showMenu = useActionMenu();
  const { openPlaceSearch } = usePlacePicker();
  const { field: meetTime, fieldState: meetTimeState } = useController({
    control,
    name: 'meetTime',
  });
  const { field: dropOff, fieldState: dropOffState } = useController({
    control,
    name: 'dropOffPoint',
  });
  const [isNoteVisible, setIsNoteVisible] = useState(false);
  const name = match.neighbor.firstName;

  const openTimeMenu = (): void =>
    showMenu({
      title: t('form.meetTimeTitle'),
      actions: listMeetTimes(match).map(time => ({
        label: formatTime(time),
        isSelected: time === meetTime.value,
        onPress: () => meetTime.onChange(time),
      })),
    });

  const openDropOffSearch = (): void =>
    openPlaceSearch({
      purpose: 'dropOff',
      center: { lat: myTrip.destLat, lng: myTrip.destLng },
      onSelect: dropOff.onChange,
    });

  const openDropOffMenu = (): void =>
    showMenu({
      title: t('form.dropOff'),
      actions: [
        { label: t('form.changeDropOff'), icon: Search, onPress: openDropOffSearch },
        { label: t('form.removeDropOff'), icon: X, onPress: () => dropOff.onChange(null) },
      ],
    });

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Clock}
          title={t('form.meetTime')}
          subtitle={meetTime.value < match.driverWindowStart ? t('form.afterMidnight') : undefined}
          value={
            <Text variant="bodyStrong" color="primary">
              {formatTime(meetTime.value)}
            </Text>
          }
          hasChevron={false}
          onPress={openTimeMenu}
        />
        {dropOff.value ? (
          <ListRow
            icon={MapPin}
            title={formatIntersection(dropOff.value.label)}
            subtitle={t('form.dropOff')}
            onPress={openDropOffMenu}
          />
        ) : (
          <ListRow
            icon={MapPin}
            color="textMuted"
            title={t('form.addDropOff')}
            hasChevron={false}
            onPress={openDropOffSearch}
          />
        )}
        {!isNoteVisible && (
          <ListRow
            icon={MessageSquareText}
            color="textMuted"
            title={t('form.addNote', { name })}
            hasChevron={false}
            onPress={() => setIsNoteVisible(true)}
          />
        )}
      </ListGroup>
      <FieldError message={(meetTimeState.error ?? dropOffState.error)?.message} />
      {isNoteVisible && <NoteField control={control} label={t('form.note', { name })} />}
    </>
  );
}

function NoteField({ control, label }: { control: Control<RequestFormValues>; label: string }) {
  const { t } = useTranslation('requests');
  const length = countCharacters(useWatch({ control, name: 'note' }));
  const maxLength = MAX_NOTE_LENGTH;
  return (
    <FormTextField
      autoFocus
      multiline
      isOptional
      control={control}
      name="note"
      rules={{
        validate: note =>
          countCharacters(note) <= maxLength || t('form.errors.noteTooLong', { maxLength }),
      }}
      label={label}
      hint={t('form.noteLength', { length, maxLength })}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
    />
  );
}
