import account from './de/account.json';
import approval from './de/approval.json';
import brands from './de/brands.json';
import calendar from './de/calendar.json';
import common from './de/common.json';
import connections from './de/connections.json';
import editor from './de/editor.json';
import ideas from './de/ideas.json';
import inbox from './de/inbox.json';
import masking from './de/masking.json';
import media from './de/media.json';
import offline from './de/offline.json';
import phone from './de/phone.json';
import publishing from './de/publishing.json';
import reports from './de/reports.json';
import stats from './de/stats.json';
import team from './de/team.json';
import voice from './de/voice.json';
import week from './de/week.json';

export const de = {
  account,
  approval,
  brands,
  calendar,
  common,
  connections,
  editor,
  ideas,
  inbox,
  masking,
  media,
  offline,
  phone,
  publishing,
  reports,
  stats,
  team,
  voice,
  week,
};
