// This build has the zone rules for five years either side of its release, in 60 KB.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/de';
import 'moment/locale/hu';

// The default phrases, such as "vor ein paar Sekunden", wrap in a list row.
moment.updateLocale('en', {
  relativeTime: {s: 'moments', m: '1 min', mm: '%d min', h: '1 h', hh: '%d h'},
});
moment.updateLocale('de', {
  relativeTime: {
    s: 'Kurzem',
    m: '1 Min.',
    mm: '%d Min.',
    h: '1 Std.',
    hh: '%d Std.',
  },
});

// Importing or updating a locale makes it the global default.
moment.locale('en');

export {moment};
