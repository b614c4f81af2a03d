import {
  applyOpacity,
  colors,
  getTintColor,
  glowOpacities,
  TEAM_COLORS,
} from '../../src/theme/tokens';

const MIN_CONTRAST_RATIO = 4.5;
const ACCENT_TONES = ['textSubtle', 'actionText', 'highlight', 'success', 'danger'];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map(digits => parseInt(digits, 16) / 255);
}

function blendChannels(lowerChannels, upperChannels) {
  const alpha = upperChannels[3] ?? 1;
  return lowerChannels.map((value, index) => value * (1 - alpha) + upperChannels[index] * alpha);
}

/** WCAG's relative luminance of `layers`, which are listed from the bottom up. */
function getLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseChannels)
    .reduce(blendChannels)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function expectContrast(textColor, backgroundLayers) {
  const luminances = [getLuminance([textColor]), getLuminance(backgroundLayers)];
  const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
}

describe('text has a contrast of 4.5:1', () => {
  test.each([...ACCENT_TONES, 'textPlaceholder'])('in %s on the lightest surface', tone => {
    expectContrast(colors[tone], [colors.surfaceRaised]);
  });

  test.each(ACCENT_TONES)('in %s on its own tint', tone => {
    expectContrast(colors[tone], [colors.surfaceRaised, getTintColor(tone)]);
  });

  test.each(ACCENT_TONES)("in %s at the centre of the page's glow", tone => {
    const glowColor = applyOpacity(colors.action, glowOpacities.page);

    expectContrast(colors[tone], [colors.background, glowColor]);
  });

  test.each(['textSubtle', 'actionText', 'highlight'])(
    "in %s at the centre of a spotlight card's glow",
    tone => {
      const glowColor = applyOpacity(colors.action, glowOpacities.spotlight);

      expectContrast(colors[tone], [colors.surfaceRaised, glowColor]);
    },
  );

  test.each([
    ['text', 'action'],
    ['onHighlight', 'highlight'],
  ])('in %s on a fill of %s', (tone, fill) => {
    expectContrast(colors[tone], [colors[fill]]);
  });

  test.each(TEAM_COLORS)('on a $name shield', ({ value }) => {
    expectContrast(colors.background, [value]);
  });
});
