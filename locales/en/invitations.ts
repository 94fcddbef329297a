import type ko from '../ko/invitations';
import type { Translation } from '../translation';

export default {
  title: 'Invitation letters',
  subtitle: 'Print letters with a QR code, by building',
  audience: 'Households',
  audiences: {
    unregistered: 'Only unregistered households',
    all: 'Every household',
  },
  rules: 'A code works once, for 30 days. Creating letters again replaces the unused codes.',
  noUnitsMessage: 'Add your units first, then print their letters.',
  create: 'Create letters',
  readyTitle: '{{count}} letters',
  readyTitle_one: '1 letter',
  expiresOn: 'Valid until {{date}}',
  shownOnce: 'Codes are shown only now. Save or send them before you leave.',
  skippedUnits:
    'Left out, because they hold the records of former members: {{units}}. Move them out or invite them under Units.',
  print: 'Save or print as PDF',
  printFailed: 'The PDF could not be made. Please try again.',
  copy: 'Copy code',
  copied: 'Code copied',
  qrLabel: 'Invitation QR code',
  letter: {
    title: 'You are invited to Madang',
    greeting: 'To the residents of {{unit}}',
    introduction: 'Read notices and fees, open the entrance and register visitors from your phone.',
    install: 'First install Madang from your app store and create an account.',
    scan: 'Scan the QR code below with your camera, or tap "I have an invitation code" and type the code.',
    family: 'Other family members search for the complex in the app and request verification.',
    note: 'This code works once, until {{date}}. Do not pass it to another household.',
    signature: 'The office of {{complex}}',
  },
  errors: {
    no_households_to_invite:
      'This building has no household left for letters. You can invite a single one under Units.',
  },
  auditActions: {
    households_invited: 'Invited households',
  },
} satisfies Translation<typeof ko>;
