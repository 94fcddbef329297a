import type ko from '../ko/shop';
import type { Translation } from '../translation';

export default {
  title: 'Shop',
  subtitle: 'Shopping and travel deals for residents',
  consoleDescription: 'Shopping and travel deals',
  create: 'Add a deal',
  edit: 'Edit deal',
  notifySummary: 'Only residents who opted in to benefits are notified',
  ended: 'Ended',
  lastDay: 'Ends today',
  until: 'Until {{date}}',
  discount: '{{percent}}% off',
  seller: 'Seller',
  endDate: 'Available',
  buy: 'Go to checkout',
  sellerNotice: 'The seller handles payment, delivery and refunds',
  emptyTitle: 'No deals right now',
  emptyMessage: 'Turn on benefit notifications to hear about new ones.',
  emptyEnded: 'No ended deals',
  deleteMessage: 'The deal and its notification will be removed.',
  checkout: {
    openInBrowser: 'Open in the browser',
    blocked: 'Only secure pages open here. To pay with a card app, open the page in the browser.',
    failed: "The seller's page could not be opened",
  },
  kinds: {
    shopping: 'Shopping',
    travel: 'Travel',
  },
  fields: {
    kind: 'Type',
    title: 'Title',
    description: 'Description (optional)',
    photo: 'Photo',
    price: 'Price',
    priceHint: 'In won, after the discount.',
    discount: 'Discount',
    checkoutUrl: 'Checkout address',
    endDate: 'Last day',
  },
  errors: {
    invalid_checkout_url: "Enter the seller's address, starting with https://",
    end_date_passed: 'Choose today or a later date',
  },
  auditActions: {
    deal_created: 'Added a deal',
    deal_updated: 'Edited a deal',
    deal_deleted: 'Deleted a deal',
  },
} satisfies Translation<typeof ko>;
