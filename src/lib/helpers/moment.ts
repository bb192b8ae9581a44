// This build has the zone rules for five years either side of its release, in 60 KB.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/de';
import 'moment/locale/hu';

// Importing a locale makes it the global default.
moment.locale('en');

export {moment};
