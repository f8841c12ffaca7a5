import {TurboModuleRegistry} from 'react-native';
import type {TurboModule} from 'react-native';
import type {WidgetGateway} from '../../../types/widget';
import {writeSnapshot} from './snapshotFile';

/** Implemented by ios/Magamkok/WidgetTimeline.swift. */
interface WidgetTimelineModule extends TurboModule {
  reloadTimelines(): void;
}

export const iosWidgetGateway: WidgetGateway = {
  async publishSnapshot(snapshot) {
    await writeSnapshot(snapshot);
    const widgetTimeline =
      TurboModuleRegistry.getEnforcing<WidgetTimelineModule>('WidgetTimeline');
    widgetTimeline.reloadTimelines();
  },
};
