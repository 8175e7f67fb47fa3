import type { Page } from '@playwright/test';

import type { PreviewDevice } from '../../dev/preview/previewDevice';

/** Runs in the page, so it can use no variable of the test. Pass such values, as JSON, in `argument`. */
type DeviceFunction<Argument, Result> = (device: PreviewDevice, argument: Argument) => Result;

/** Changes or reads the fakes of the running app. */
export function evaluateOnDevice<Argument, Result>(
  page: Page,
  deviceFunction: DeviceFunction<Argument, Result>,
  argument?: Argument,
): Promise<Awaited<Result>> {
  return page.evaluate(serializeCall(deviceFunction, argument));
}

/** Changes the fakes before each later start of the app. */
export async function configureDevice<Argument>(
  page: Page,
  deviceFunction: DeviceFunction<Argument, void>,
  argument?: Argument,
): Promise<void> {
  await page.addInitScript(`addEventListener('devicecreated', () => ${serializeCall(deviceFunction, argument)})`);
}

/** Starts the app. A second call terminates and restarts it: only its storage and files remain. */
export async function launchApp(page: Page): Promise<void> {
  await page.goto('/');
  await page.waitForFunction(() => 'device' in window && !window.device.lifecycle.isSplashScreenVisible);
}

function serializeCall(deviceFunction: DeviceFunction<never, unknown>, argument: unknown): string {
  return `(${deviceFunction.toString()})(window.device, ${JSON.stringify(argument)})`;
}
