// Flex containers whose gap is a spacing token.

import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Stack({ gap, align, justify, flex, style, ...props }: StackProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View {...props} style={[layout, style]} />;
}

interface RowProps extends StackProps {
  /** Moves children that do not fit to the next line. Set it on rows with two or more texts. */
  isWrapping?: boolean;
}

export function Row({ isWrapping, align = 'center', style, ...props }: RowProps) {
  const layout: FlexStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Stack {...props} align={align} style={[layout, style]} />;
}
