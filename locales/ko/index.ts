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
import households from './households';
import invitations from './invitations';
import join from './join';
import market from './market';
import media from './media';
import members from './members';
import moderation from './moderation';
import moves from './moves';
import my from './my';
import notices from './notices';
import notifications from './notifications';
import office from './office';
import parking from './parking';
import spreadsheet from './spreadsheet';
import units from './units';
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
  households,
  invitations,
  join,
  market,
  media,
  members,
  moderation,
  moves,
  my,
  notices,
  notifications,
  office,
  parking,
  spreadsheet,
  units,
  votes,
};
