import { IconCircle, ListRow, type IconComponent } from '../../components';
import type { Tone } from '../../theme';

interface PlaceRowProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A search result, a recent place or a shortcut. */
export function PlaceRow({ icon, tone = 'neutral', ...row }: PlaceRowProps) {
  return (
    <ListRow
      {...row}
      titleVariant="bodyStrong"
      leading={<IconCircle icon={icon} tone={tone} size={36} />}
    />
  );
}
