// Finds an address, intersection, landmark or area by its name.

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { Header, IconButton, Screen, TextField } from '../../components';
import type { RootScreenProps } from '../../navigation/types';
import type { GeocodeResult } from '../../services/api';
import { spacing } from '../../theme';
import { requiresPin } from './pinLabels';
import { PlaceShortcuts } from './PlaceShortcuts';
import { SearchResults } from './SearchResults';
import { getPlaceMode, usePlaceSubmission } from './usePlaceSubmission';

const MAX_QUERY_LENGTH = 200;

export function PlaceSearchScreen({
  navigation,
  route: { params },
}: RootScreenProps<'PlaceSearch'>) {
  const { t } = useTranslation('places');
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const submitPlace = usePlaceSubmission(params);
  const mode = getPlaceMode(params);

  const openPinPicker = (result?: GeocodeResult): void => {
    Keyboard.dismiss();
    navigation.navigate('PinPicker', { ...params, result });
  };

  const selectResult = (result: GeocodeResult): void => {
    if (result.isApproximate || requiresPin(result, mode)) openPinPicker(result);
    else submitPlace(result);
  };

  const clearText = (): void => {
    setText('');
    inputRef.current?.focus();
  };

  const header = (
    <>
      <Header title={t(`titles.${params.purpose}`)} />
      <TextField
        ref={inputRef}
        autoFocus
        isLabelHidden
        role="searchbox"
        label={t('search.label')}
        placeholder={t(`search.placeholder.${mode}`)}
        icon={Search}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          text !== '' && (
            <View style={styles.clearButton}>
              <IconButton icon={X} label={t('search.clear')} onPress={clearText} />
            </View>
          )
        }
        style={styles.field}
      />
    </>
  );

  return (
    <Screen header={header}>
      {text.trim() === '' ? (
        <PlaceShortcuts
          mode={mode}
          hasHomeAndWork={mode === 'address' && params.purpose !== 'home'}
          onSelect={submitPlace}
          onOpenMap={() => openPinPicker()}
        />
      ) : (
        <SearchResults
          text={text.trim()}
          mode={mode}
          onSelect={selectResult}
          onOpenMap={() => openPinPicker()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
  clearButton: { marginLeft: -spacing.s, marginRight: -spacing.m },
});
