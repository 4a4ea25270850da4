// UIDatePicker in a bottom sheet, because iOS has no picker dialog.
import NativePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing, themes, typography } from '../../../theme/tokens';
import type { DateTimePickerProps } from '../../pickers';
import { formatWallClock, parseDateBounds, parseWallClock } from './wallClock';

export function IosPickerSheet(props: DateTimePickerProps): ReactElement {
  const { mode, colorScheme, onConfirm, onCancel } = props;
  const { colors } = themes[colorScheme];
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(() => parseWallClock(mode, props.value));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View
          onAccessibilityEscape={onCancel}
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Button title={props.cancelLabel} color={colors.textMuted} onPress={onCancel} />
            <Text accessibilityRole="header" style={[styles.title, { color: colors.text }]}>
              {props.title}
            </Text>
            <Button
              title={props.confirmLabel}
              color={colors.primary}
              onPress={() => onConfirm(formatWallClock(mode, selectedDate))}
            />
          </View>
          <NativePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedDate}
            {...parseDateBounds(props)}
            minuteInterval={props.minuteInterval}
            locale={`${props.language}-US`}
            themeVariant={colorScheme}
            accentColor={colors.primary}
            style={styles.picker}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    marginTop: spacing.s,
    paddingHorizontal: spacing.m,
  },
  title: { ...typography.subheader, flex: 1, textAlign: 'center' },
  picker: { alignSelf: 'center' },
});
