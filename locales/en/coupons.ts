import type ko from '../ko/coupons';
import type { Translation } from '../translation';

export default {
  title: 'My coupons',
  subtitle: 'Open a coupon and show it at the counter',
  section: 'Coupons',
  badge: 'Coupon',
  create: 'Add a coupon',
  edit: 'Edit coupon',
  claim: 'Claim',
  show: 'Show code',
  expired: 'Expired',
  validUntil: 'Valid until {{date}}',
  openPlace: 'View place',
  claimCount: 'Claimed by {{count}}',
  codeHint: 'Show this screen to the staff',
  qrLabel: 'QR code of the coupon code {{code}}',
  none: 'This place has no coupons',
  emptyTitle: 'No coupons yet',
  emptyMessage: 'Look for places with a coupon in Nearby.',
  browse: 'Browse Nearby',
  deleteTitle: 'Delete this coupon?',
  deleteMessage: 'Residents who have claimed it will lose it.',
  fields: {
    title: 'Benefit',
    terms: 'Terms (optional)',
    code: 'Coupon code',
    codeHint: 'The code agreed with the place. Residents see it only after claiming.',
    codeInvalid: 'Use 3 to 32 Latin letters, digits or hyphens',
    expiryDate: 'Valid until',
  },
  errors: {
    coupon_expired: 'This coupon has expired',
    too_many_coupons: 'A place can have at most 30 coupons. Delete an expired one.',
  },
  auditActions: {
    coupon_created: 'Added a coupon',
    coupon_updated: 'Edited a coupon',
    coupon_deleted: 'Deleted a coupon',
  },
} satisfies Translation<typeof ko>;
