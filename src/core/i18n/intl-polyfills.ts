// Hermes has no Intl.PluralRules, which i18next needs. Its Intl.NumberFormat ignores `narrowSymbol`
// and, on Android, writes a currency's name in place of its symbol ("US Dollar2.25").
// Each polyfill depends on those above it and installs only where it is needed.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-numberformat/polyfill.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-numberformat/locale-data/es.js';
// The `es` locale has Spain's formats. These imports add Latin America's, and those of each country
// that differs from them.
import '@formatjs/intl-numberformat/locale-data/es-419.js';
import '@formatjs/intl-numberformat/locale-data/es-AR.js';
import '@formatjs/intl-numberformat/locale-data/es-BO.js';
import '@formatjs/intl-numberformat/locale-data/es-CL.js';
import '@formatjs/intl-numberformat/locale-data/es-CO.js';
import '@formatjs/intl-numberformat/locale-data/es-CR.js';
import '@formatjs/intl-numberformat/locale-data/es-EC.js';
import '@formatjs/intl-numberformat/locale-data/es-PY.js';
import '@formatjs/intl-numberformat/locale-data/es-UY.js';
import '@formatjs/intl-numberformat/locale-data/es-VE.js';
