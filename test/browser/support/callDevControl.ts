import type { Page } from '@playwright/test';

import type { DevControls } from '../../../dev/createDevControls';

type MethodName = Exclude<keyof DevControls, 'store'>;

/** Waits until the app in `page` has started, then calls one of its `DevControls`. */
export async function callDevControl<TName extends MethodName>(
  page: Page,
  methodName: TName,
  ...methodArguments: Parameters<DevControls[TName]>
): Promise<void> {
  const method = await page.waitForFunction(
    (name: MethodName) => window.devControls?.[name],
    methodName,
  );
  await method.evaluate(
    (callMethod, values) => callMethod && Reflect.apply(callMethod, null, values),
    methodArguments as unknown[],
  );
}
