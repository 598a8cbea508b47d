import { fetch } from 'expo/fetch';
import { readServiceConfig } from '../../src/platform/readServiceConfig';
import type { ServiceConfig } from '../../src/services/createServices';
import type { Fetch } from '../../src/services/http/Fetch';
import { createDemoNetwork } from '../network/createDemoNetwork';
import type { DemoNetwork } from '../network/types';
import type { DevSettings } from '../parseDevSettings';
import type { Scenario } from '../scenarios/scenarios';
import { downloadRealSnapshot } from '../snapshot/downloadRealSnapshot';
import { encodeDemoSnapshot } from '../snapshot/encodeDemoSnapshot';
import { createDemoFetch, DEMO_SERVICE_CONFIG } from './createDemoFetch';

/** Where the real services get their data. */
interface Providers {
  config: ServiceConfig;
  fetch: Fetch;
  loadSnapshot: () => Promise<Uint8Array | null>;
}

let demoNetwork: DemoNetwork | undefined;

/** Builds the network for the first request, so that the first frame does not wait for it. */
function getNetwork(): DemoNetwork {
  demoNetwork ??= createDemoNetwork();
  return demoNetwork;
}

export function createDemoProviders(settings: DevSettings, scenario: Scenario, getCurrentTime: () => Date): Providers {
  return {
    config: scenario.hasDisruptionToken ? DEMO_SERVICE_CONFIG : { ...DEMO_SERVICE_CONFIG, disruptionsToken: null },
    fetch: createDemoFetch({ getNetwork, notices: scenario.notices, getCurrentTime }),
    loadSnapshot:
      settings.snapshot === 'real' ? downloadRealSnapshot : () => encodeDemoSnapshot(getNetwork(), getCurrentTime()),
  };
}

export function createLiveProviders(): Providers {
  return { config: readServiceConfig(), fetch, loadSnapshot: downloadRealSnapshot };
}
