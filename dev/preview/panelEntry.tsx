import {PreviewPage} from './panel/PreviewPage';
import {renderPage} from './renderPage';

renderPage(<PreviewPage />);
