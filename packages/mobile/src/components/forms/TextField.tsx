import { useContext, useEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, sizes, spacing, typography, useTheme } from '../../theme';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { ScrollToInputContext } from '../layout/ScrollContent';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  icon?: IconComponent;
  /** Shown inside the field after the text, such as a unit or a clear button. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A labelled text input with its hint or error below. */
export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, isOptional, hint, error, icon, trailing, style, ...input } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fullLabel = isOptional ? t('optionalLabel', { label }) : label;
  const frameRef = useRef<View>(null);
  const scrollToInput = useContext(ScrollToInputContext);

  // Focus reveals only the input, which can leave the error below it behind the footer.
  useEffect(() => {
    if (error && isFocused && frameRef.current) scrollToInput?.(frameRef.current);
  }, [error, isFocused, scrollToInput]);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="textMuted">
          {fullLabel}
        </Text>
      )}
      <View
        ref={frameRef}
        style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon icon={icon} size={20} color="textMuted" />}
        <TextInput
          aria-label={fullLabel}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={event => {
            setIsFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multilineInput]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingHorizontal: spacing.l,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: 0,
    paddingVertical: spacing.m,
    color: colors.text,
    // No lineHeight: iOS misaligns single-line input text that has one.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 92, textAlignVertical: 'top' },
}));
