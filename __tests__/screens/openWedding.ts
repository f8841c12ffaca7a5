import {launchSignedInApp, openTab} from '../support/renderApp';

export async function openWedding({profile = {}, ...records} = {}) {
  const device = await launchSignedInApp({
    ...records,
    profile: {weddingEnabled: true, ...profile},
  });
  await openTab('Wedding');
  return device;
}
