const LARGE_FONT_SCALE = 1.3;

/** Runs in the page. Returns one CSS rule for each text and input, with its scaled metrics. */
function createScaledTextRules(fontScale) {
  // react-native-web keeps these props out of the DOM, so they are read from React's tree.
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey ?? '']; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  const elements = document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea');
  return [...elements].map((element, index) => {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaledLineHeight = lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`;
    element.setAttribute('data-text-index', String(index));
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: ${scaledLineHeight} !important;
    }`;
  });
}

/** Runs `action` with text at a phone's 130% font scale. Icons and layout keep their sizes. */
export async function runWithLargeText(page, action) {
  const rules = await page.evaluate(createScaledTextRules, LARGE_FONT_SCALE);
  const styleTag = await page.addStyleTag({ content: rules.join('\n') });
  await action();
  await styleTag.evaluate((element) => element.remove());
}
