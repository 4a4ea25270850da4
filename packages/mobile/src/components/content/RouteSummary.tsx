import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { createThemedStyles, radius, sizes, spacing, typography } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { FieldError } from '../forms/FieldError';
import { Row } from '../layout/Stack';
import { Text } from './Text';

export interface RouteEndpoint {
  title: string;
  subtitle?: string;
  /** Shows `title` as a prompt, for an endpoint that is not selected yet. */
  isPlaceholder?: boolean;
  error?: string;
  onPress?: () => void;
}

interface RouteSummaryProps {
  origin: RouteEndpoint;
  destination: RouteEndpoint;
  /** Shown opposite the origin's title, such as the departure window. */
  trailing?: ReactNode;
}

/** The origin above the destination, joined by a line. */
export function RouteSummary({ origin, destination, trailing }: RouteSummaryProps) {
  return (
    <View>
      <EndpointRow kind="origin" endpoint={origin} trailing={trailing} />
      <EndpointRow kind="destination" endpoint={destination} />
    </View>
  );
}

interface EndpointRowProps {
  kind: 'origin' | 'destination';
  endpoint: RouteEndpoint;
  trailing?: ReactNode;
}

const SYMBOL_SIZE = 12;

function EndpointRow({ kind, endpoint, trailing }: EndpointRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { title, subtitle, isPlaceholder, error, onPress } = endpoint;
  const isStrong = !isPlaceholder && (subtitle !== undefined || onPress !== undefined);
  // Centers the symbol on the title's first line.
  const symbolOffset = (typography.body.lineHeight * Math.min(fontScale, 2) - SYMBOL_SIZE) / 2;
  const label = [`${t(`route.${kind}`)}: ${title}`, subtitle].filter(Boolean).join(', ');

  const content = (
    <>
      <Row justify="space-between" isWrapping gap="xs">
        <Text
          variant={isStrong ? 'bodyStrong' : 'body'}
          color={isPlaceholder ? 'textMuted' : 'text'}
        >
          {title}
        </Text>
        {trailing}
      </Row>
      {subtitle !== undefined && (
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      )}
    </>
  );

  return (
    <View style={styles.row}>
      <View style={[styles.symbols, { top: symbolOffset }]}>
        <View style={styles[kind]} />
        {kind === 'origin' && <View style={styles.connector} />}
      </View>
      <View style={[styles.content, kind === 'origin' && styles.originContent]}>
        {onPress ? (
          <Touchable aria-label={label} onPress={onPress} style={styles.button}>
            {content}
          </Touchable>
        ) : (
          content
        )}
        <FieldError message={error} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.m },
  symbols: { width: SYMBOL_SIZE, alignItems: 'center' },
  origin: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  destination: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    borderRadius: 3.5,
    backgroundColor: colors.text,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.borderStrong },
  content: { flex: 1 },
  originContent: { paddingBottom: 10 },
  button: { minHeight: sizes.touchTarget },
}));
