import account from './en/account.json';
import approval from './en/approval.json';
import brands from './en/brands.json';
import calendar from './en/calendar.json';
import common from './en/common.json';
import connections from './en/connections.json';
import editor from './en/editor.json';
import ideas from './en/ideas.json';
import inbox from './en/inbox.json';
import masking from './en/masking.json';
import media from './en/media.json';
import offline from './en/offline.json';
import phone from './en/phone.json';
import publishing from './en/publishing.json';
import reports from './en/reports.json';
import stats from './en/stats.json';
import team from './en/team.json';
import voice from './en/voice.json';
import week from './en/week.json';

export const en = {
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
