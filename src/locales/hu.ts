import account from './hu/account.json';
import approval from './hu/approval.json';
import brands from './hu/brands.json';
import calendar from './hu/calendar.json';
import common from './hu/common.json';
import connections from './hu/connections.json';
import editor from './hu/editor.json';
import ideas from './hu/ideas.json';
import inbox from './hu/inbox.json';
import masking from './hu/masking.json';
import media from './hu/media.json';
import offline from './hu/offline.json';
import phone from './hu/phone.json';
import publishing from './hu/publishing.json';
import reports from './hu/reports.json';
import stats from './hu/stats.json';
import team from './hu/team.json';
import voice from './hu/voice.json';
import week from './hu/week.json';

export const hu = {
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
