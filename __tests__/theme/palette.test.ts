import {
  DARK_COLORS,
  LESSON_CARD_COLOR,
  LIGHT_COLORS,
} from "../../src/theme/palette";

const AA_CONTRAST = 4.5;

const TEXT_ON_BACKGROUND = [
  ...[
    "onSurface",
    "onSurfaceVariant",
    "primary",
    "secondary",
    "tertiary",
    "error",
  ].flatMap((text) =>
    ["background", "surface", "surfaceVariant"].map((background) => [
      text,
      background,
    ]),
  ),
  ["onPrimary", "primary"],
  ["primary", "primaryContainer"],
  ["onSurfaceVariant", "primaryContainer"],
  ["secondary", "secondaryContainer"],
  ["error", "errorContainer"],
  ["onSurfaceVariant", "errorContainer"],
];

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ["dark", DARK_COLORS],
  ["light", LIGHT_COLORS],
  ["lesson card", { ...LIGHT_COLORS, surface: LESSON_CARD_COLOR }],
])("text in the %s palette meets WCAG AA", (_, palette) => {
  const failingPairs = TEXT_ON_BACKGROUND.filter(
    ([text, background]) =>
      getContrast(palette[text], palette[background]) < AA_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
