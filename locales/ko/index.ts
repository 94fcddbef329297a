import auth from './auth';
import board from './board';
import broadcasts from './broadcasts';
import calendar from './calendar';
import calls from './calls';
import common from './common';
import community from './community';
import complaints from './complaints';
import doors from './doors';
import facilities from './facilities';
import feeImports from './feeImports';
import fees from './fees';
import home from './home';
import homeDevices from './homeDevices';
import join from './join';
import market from './market';
import media from './media';
import members from './members';
import moderation from './moderation';
import moves from './moves';
import my from './my';
import notices from './notices';
import notifications from './notifications';
import parking from './parking';
import spreadsheet from './spreadsheet';
import votes from './votes';

export default {
  auth,
  board,
  broadcasts,
  calendar,
  calls,
  common,
  community,
  complaints,
  doors,
  facilities,
  feeImports,
  fees,
  home,
  homeDevices,
  join,
  market,
  media,
  members,
  moderation,
  moves,
  my,
  notices,
  notifications,
  parking,
  spreadsheet,
  votes,
};
