import auth from './auth';
import board from './board';
import broadcasts from './broadcasts';
import calendar from './calendar';
import calls from './calls';
import chargers from './chargers';
import common from './common';
import community from './community';
import complaints from './complaints';
import contacts from './contacts';
import coupons from './coupons';
import documents from './documents';
import doors from './doors';
import facilities from './facilities';
import feeImports from './feeImports';
import fees from './fees';
import fireInspection from './fireInspection';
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
import nearby from './nearby';
import notices from './notices';
import notifications from './notifications';
import office from './office';
import parcels from './parcels';
import parking from './parking';
import parkingStaff from './parkingStaff';
import removal from './removal';
import shop from './shop';
import shortcuts from './shortcuts';
import spreadsheet from './spreadsheet';
import units from './units';
import votes from './votes';

export default {
  auth,
  board,
  broadcasts,
  calendar,
  calls,
  chargers,
  common,
  community,
  complaints,
  contacts,
  coupons,
  documents,
  doors,
  facilities,
  feeImports,
  fees,
  fireInspection,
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
  nearby,
  notices,
  notifications,
  office,
  parcels,
  parking,
  parkingStaff,
  removal,
  shop,
  shortcuts,
  spreadsheet,
  units,
  votes,
};
