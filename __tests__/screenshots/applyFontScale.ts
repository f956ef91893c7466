/**
 * Runs in the page. A phone scales text by the user's setting and a browser does not,
 * so this enlarges each text as far as the props of its React element allow.
 */
export function applyFontScale(fontScale: number) {
  const getScale = (element: HTMLElement) => {
    const fiberKey = Object.keys(element).find((key) =>
      key.startsWith("__reactFiber"),
    );
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return Math.min(fontScale, maxFontSizeMultiplier);
      }
    }
    return fontScale;
  };

  const selector = ":is([dir], input):not([data-is-scaled])";
  const texts = [...document.querySelectorAll<HTMLElement>(selector)].map(
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    },
  );
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = getScale(element);
    element.dataset.isScaled = "true";
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
