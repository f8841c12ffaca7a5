import {AppRegistry, NativeModules, Platform} from 'react-native';

// Import this module first: the real widget library binds to the native module when it loads.
Platform.OS = 'android';

const WIDGET_INFO = {
  widgetName: 'TodayWidget',
  widgetId: 7,
  width: 320,
  height: 180,
};
const drawWidgetById = jest.fn();
const registerHeadlessTask = jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation();

NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async name =>
    name === WIDGET_INFO.widgetName ? [WIDGET_INFO] : [],
};

beforeEach(() => drawWidgetById.mockClear());

export async function runWidgetTask(widgetAction: string) {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({...WIDGET_INFO, widgetAction});
}

function flattenProps(node) {
  return [node.props, ...node.children.flatMap(flattenProps)];
}

/** The props of every view that the library last sent to Android, root first. */
export function getDrawnViews(appearance: 'light' | 'dark' = 'light') {
  const [trees] = drawWidgetById.mock.lastCall;
  return flattenProps(trees[appearance]);
}

export function getDrawnTexts() {
  return getDrawnViews().flatMap(view => view.text ?? []);
}
