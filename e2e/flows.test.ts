import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import type { Browser } from 'playwright-core';
import { homeFlows } from './flows/homeFlows';
import { mapFlows } from './flows/mapFlows';
import { searchFlows } from './flows/searchFlows';
import { settingsFlows } from './flows/settingsFlows';
import { trafficFlows } from './flows/trafficFlows';
import { launchChromium } from './support/launchChromium';
import { openApp } from './support/openApp';
import { getSelectedVariants } from './support/variants';

let browser: Browser;

before(async () => {
  browser = await launchChromium();
});

after(() => browser.close());

for (const variant of getSelectedVariants()) {
  describe(variant.name, { concurrency: 2 }, () => {
    for (const flow of [...homeFlows, ...searchFlows, ...mapFlows, ...trafficFlows, ...settingsFlows]) {
      test(flow.name, async (context) => {
        const app = await openApp(browser, variant, flow.query);
        context.after(app.close);

        await flow.run(app);

        assert.deepEqual(app.faults, []);
      });
    }
  });
}
