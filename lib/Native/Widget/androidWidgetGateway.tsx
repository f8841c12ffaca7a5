import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import type {
  WidgetInfo,
  WidgetRepresentation,
} from 'react-native-android-widget';
import {TodayWidget} from '../../../components/Widget/TodayWidget';
import {getTranslator} from '../../../locales';
import {THEMES} from '../../../styles/theme';
import type {WidgetGateway, WidgetSnapshot} from '../../../types/widget';
import {HOME_URL} from '../../Domain/appLinks';
import type {Language} from '../../Domain/profile';
import {readSnapshot, writeSnapshot} from './snapshotFile';

// The simple name of the provider class in TodayWidget.kt.
const WIDGET_NAME = 'TodayWidget';

function buildWidget(
  snapshot: WidgetSnapshot,
  {height}: WidgetInfo,
): WidgetRepresentation {
  const props = {snapshot, height, now: Date.now()};
  return {
    light: <TodayWidget {...props} theme={THEMES.light} />,
    dark: <TodayWidget {...props} theme={THEMES.dark} />,
  };
}

function buildEmptySnapshot(language: Language): WidgetSnapshot {
  const t = getTranslator(language);
  return {days: [], fallbackMessage: t('widget.outdated'), url: HOME_URL};
}

export function createAndroidWidgetGateway(
  deviceLanguage: Language,
): WidgetGateway {
  // Android runs this task when a widget is added or resized, and at midnight.
  registerWidgetTaskHandler(async ({widgetInfo, renderWidget}) => {
    const snapshot =
      (await readSnapshot()) ?? buildEmptySnapshot(deviceLanguage);
    renderWidget(buildWidget(snapshot, widgetInfo));
  });

  return {
    async publishSnapshot(snapshot) {
      await writeSnapshot(snapshot);
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: widgetInfo => buildWidget(snapshot, widgetInfo),
      });
    },
  };
}
