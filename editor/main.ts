import { startSharePage } from './share/startSharePage';
import { startAppPage } from './startAppPage';

if (document.body.classList.contains('app-page')) startAppPage();
else startSharePage();
