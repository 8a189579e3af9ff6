import type { Page } from '@playwright/test';

/** An id, an ISO timestamp, an unfilled placeholder or a JavaScript value. */
const RAW_VALUE_PATTERN =
  /^[\da-f]{8}-[\da-f-]{27}$|\d{4}-\d\d-\d\dT\d\d:\d\d|\{\{|\b(undefined|NaN)\b|\[object /;

interface RenderedText {
  text: string;
  isTruncated: boolean;
  hasSplitWord: boolean;
  isOutsideParent: boolean;
}

/** Runs in the page. Measures each text of the screen in front. */
function measureTexts(): RenderedText[] {
  const elements = document.querySelectorAll<HTMLElement>(
    '[dir="auto"]:not(input, textarea, [aria-hidden="true"] *)',
  );
  return [...elements]
    .filter((element) => element.checkVisibility() && /[\p{L}\d]/u.test(element.innerText))
    .map((element) => {
      const wordLineCounts = [...element.childNodes]
        .filter((node) => node instanceof Text)
        .flatMap((node) =>
          [...node.data.matchAll(/[\p{L}\d]+/gu)].map((word) => {
            const range = new Range();
            range.setStart(node, word.index);
            range.setEnd(node, word.index + word[0].length);
            return range.getClientRects().length;
          }),
        );
      const bounds = element.getBoundingClientRect();
      const parentBounds = (element.parentElement ?? element).getBoundingClientRect();
      return {
        text: element.innerText,
        isTruncated:
          element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 6,
        hasSplitWord: wordLineCounts.some((lineCount) => lineCount > 1),
        isOutsideParent:
          bounds.right > parentBounds.right + 2 || bounds.bottom > parentBounds.bottom + 2,
      };
    });
}

export async function findRawValues(page: Page): Promise<string[]> {
  const texts = await page.evaluate(measureTexts);
  return texts.map(({ text }) => text).filter((text) => RAW_VALUE_PATTERN.test(text));
}

/** Lists texts that do not fit. Some are intended, such as the preview of a long message. */
export async function findClippedTexts(page: Page): Promise<string[]> {
  const texts = await page.evaluate(measureTexts);
  const findings = texts.flatMap(({ text, isTruncated, hasSplitWord, isOutsideParent }) => [
    ...(isTruncated ? [`truncated: ${text}`] : []),
    ...(hasSplitWord ? [`split word: ${text}`] : []),
    ...(isOutsideParent ? [`outside its parent: ${text}`] : []),
  ]);
  return [...new Set(findings)];
}
