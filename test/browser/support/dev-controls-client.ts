import type { Page } from '@playwright/test';

import type { DevControls } from '../../../dev/preview/dev-controls-type.ts';

type RemoteControl<Name extends keyof DevControls> = (
  ...parameters: Parameters<DevControls[Name]>
) => Promise<ReturnType<DevControls[Name]>>;

/** The preview's `window.devControls`, callable from a test once the page has been opened. */
export type DevControlsClient = { readonly [Name in keyof DevControls]: RemoteControl<Name> };

export function createDevControlsClient(page: Page): DevControlsClient {
  function bindControl<Name extends keyof DevControls>(name: Name): RemoteControl<Name> {
    return async (...parameters) => {
      await page.waitForFunction(() => 'devControls' in window);
      return page.evaluate(`window.devControls.${name}(...${JSON.stringify(parameters)})`);
    };
  }

  return {
    setLocation: bindControl('setLocation'),
    setNetworkMode: bindControl('setNetworkMode'),
    setPermission: bindControl('setPermission'),
    submitTranscript: bindControl('submitTranscript'),
    submitSilence: bindControl('submitSilence'),
    getSpokenUtterances: bindControl('getSpokenUtterances'),
    replayItinerary: bindControl('replayItinerary'),
  };
}
