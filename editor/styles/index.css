@import './base.css';
@import './content.css';
@import './controls.css';
@import './appPage.css';
@import './sharePage.css';
