import {launchSignedInApp, openTab} from './renderApp';

export async function openWedding({profile = {}, ...records} = {}) {
  const device = await launchSignedInApp({
    ...records,
    profile: {weddingEnabled: true, ...profile},
  });
  await openTab('Wedding');
  return device;
}
