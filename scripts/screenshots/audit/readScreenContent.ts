import type { Locator, Page } from '@playwright/test';

/** react-native-web gives every enabled `Pressable` a `tabindex` of 0, with or without a role. */
const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"], [aria-disabled]';
/** react-native-web gives each top-level text this attribute. */
const TEXT_SELECTOR = '[dir="auto"]';

export interface ScreenElement {
  role: string | null;
  /** The accessibility label, or else the visible text. */
  name: string;
  width: number;
  height: number;
  /** How far the element extends beyond the left or right edge of the viewport. */
  overflowWidth: number;
}

export interface ScreenContent {
  controls: ScreenElement[];
  texts: ScreenElement[];
}

/** Runs in the page, so it can reference nothing outside its own body. */
function describeElements(elements: HTMLElement[]): ScreenElement[] {
  function isInHorizontalScrollView({ parentElement }: Element): boolean {
    if (!parentElement) return false;
    const { overflowX } = getComputedStyle(parentElement);
    return overflowX === 'auto' || isInHorizontalScrollView(parentElement);
  }

  return elements
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => {
      const isTextInput = element.matches('input, textarea');
      // A press anywhere in the frame of a text field focuses its input.
      const target = (isTextInput && element.closest('[tabindex="-1"]')) || element;
      const { left, right, width, height } = target.getBoundingClientRect();
      const overflowWidth = Math.max(0, -left, right - window.innerWidth);

      return {
        role: element.role ?? (isTextInput ? 'textbox' : null),
        name: element.ariaLabel ?? element.innerText,
        width: Math.round(width),
        height: Math.round(height),
        overflowWidth: isInHorizontalScrollView(element) ? 0 : Math.round(overflowWidth),
      };
    });
}

function readElements(locator: Locator): Promise<ScreenElement[]> {
  return locator.filter({ visible: true }).evaluateAll(describeElements);
}

/** Returns the controls and texts that a screen reader reaches on the current screen. */
export async function readScreenContent(page: Page): Promise<ScreenContent> {
  return {
    controls: await readElements(page.locator(CONTROL_SELECTOR)),
    texts: await readElements(page.locator(TEXT_SELECTOR)),
  };
}
