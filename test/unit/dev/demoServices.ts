import { createDemoNetwork } from '../../../dev/network/createDemoNetwork';
import { createDemoFetch, DEMO_SERVICE_CONFIG } from '../../../dev/providers/createDemoFetch';
import { NOTICES } from '../../../dev/providers/disruptions/notices';
import { encodeDemoSnapshot } from '../../../dev/snapshot/encodeDemoSnapshot';
import { createServices } from '../../../src/services/createServices';

export const network = createDemoNetwork();

/** The real services on the demo providers, with the clock stopped at `instant`. */
export function createDemoServices(instant: string): ReturnType<typeof createServices> {
  const getCurrentTime = (): Date => new Date(instant);
  return createServices({
    config: DEMO_SERVICE_CONFIG,
    fetch: createDemoFetch({ getNetwork: () => network, notices: NOTICES, getCurrentTime }),
    getCurrentTime,
    loadSnapshot: () => encodeDemoSnapshot(network, getCurrentTime()),
    isCellular: () => false,
  });
}
