import { avatarColors, themes, tones, type ColorName } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;

/** The WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const COLOR_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...Object.values(tones),
  { foreground: 'textMuted', background: 'surfaceMuted' },
  { foreground: 'primary', background: 'surface' },
  { foreground: 'danger', background: 'surface' },
  { foreground: 'onFill', background: 'primaryFill' },
  { foreground: 'onFill', background: 'dangerFill' },
  { foreground: 'onFillMuted', background: 'gradientEnd' },
];

describe.each(Object.values(themes))('the $scheme theme', ({ colors }) => {
  it.each(COLOR_PAIRS)('has enough contrast for $foreground on $background', pair => {
    const ratio = getContrastRatio(colors[pair.foreground], colors[pair.background]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

it.each(avatarColors)(
  'has enough contrast for an initial on $background',
  ({ text, background }) => {
    expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
