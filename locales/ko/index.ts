import auth from './auth';
import calendar from './calendar';
import common from './common';
import doors from './doors';
import feeImports from './feeImports';
import fees from './fees';
import home from './home';
import join from './join';
import media from './media';
import members from './members';
import my from './my';
import notices from './notices';
import notifications from './notifications';
import spreadsheet from './spreadsheet';

export default {
  auth,
  calendar,
  common,
  doors,
  feeImports,
  fees,
  home,
  join,
  media,
  members,
  my,
  notices,
  notifications,
  spreadsheet,
};
