// @date-fns/tz needs a complete Intl.DateTimeFormat, and Hermes rejects some valid time zones.
// Each polyfill depends on the ones before it. The app formats only UTC offsets and whole numbers,
// which need no plural rules, and only the data of the root locale, `und`: half that of English.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-numberformat/polyfill-force.js';
import '@formatjs/intl-numberformat/locale-data/und.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/und.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
