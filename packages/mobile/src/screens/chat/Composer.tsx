// The message field. Its draft is in the store, so it outlasts the screen and a restart.

import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { FieldError, IconButton, Row, Stack, Text } from '../../components';
import { useIsOnline } from '../../hooks';
import { countCharacters, useFormatters } from '../../i18n';
import { selectDraft, setDraft, useAppDispatch, useAppSelector } from '../../store';
import { createThemedStyles, radius, sizes, spacing, typography, useTheme } from '../../theme';
import { useSendMessage } from './useSendMessage';

const MAX_MESSAGE_LENGTH = 1000;
const MIN_COUNTER_LENGTH = 900;

export function Composer({ requestId }: { requestId: string }) {
  const { t } = useTranslation('chat', { keyPrefix: 'composer' });
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isOnline = useIsOnline();
  const dispatch = useAppDispatch();
  const sendMessage = useSendMessage(requestId);
  const draft = useAppSelector(state => selectDraft(state, requestId));
  const body = draft.normalize('NFC').trim();
  // The `maxLength` prop counts UTF-16 units, and would cut pasted text.
  const length = countCharacters(draft);
  const excessLength = length - MAX_MESSAGE_LENGTH;

  function sendDraft(): void {
    dispatch(setDraft({ requestId, text: '' }));
    void sendMessage(body);
  }

  return (
    <Stack gap="xs" style={styles.composer}>
      <Row gap="s" align="flex-end">
        <TextInput
          multiline
          aria-label={t('label')}
          placeholder={isOnline ? t('label') : t('offline')}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          value={draft}
          onChangeText={text => dispatch(setDraft({ requestId, text }))}
          style={styles.input}
        />
        <IconButton
          requiresNetwork
          variant="filled"
          icon={ArrowUp}
          label={t('send')}
          isDisabled={length === 0 || excessLength > 0}
          onPress={sendDraft}
        />
      </Row>
      {length >= MIN_COUNTER_LENGTH && (
        <Row gap="s" isWrapping justify="space-between" style={styles.counter}>
          <Text variant="caption" color={excessLength > 0 ? 'danger' : 'textMuted'}>
            {`${formatNumber(length)} / ${formatNumber(MAX_MESSAGE_LENGTH)}`}
          </Text>
          <FieldError message={excessLength > 0 ? t('tooLong') : undefined} />
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { paddingHorizontal: spacing.page },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 3 * sizes.touchTarget,
    paddingHorizontal: spacing.l,
    paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2,
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { paddingLeft: spacing.l },
}));
