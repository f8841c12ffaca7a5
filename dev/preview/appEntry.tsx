import {App} from '../../App';
import {createDevControls} from './devControls';
import {createPreviewDevice} from './previewDevice';
import {renderPage} from './renderPage';

const device = createPreviewDevice();
window.devControls = createDevControls(device);
renderPage(<App dependencies={device.dependencies} />);
