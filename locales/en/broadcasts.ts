import type ko from '../ko/broadcasts';
import type { Translation } from '../translation';

export default {
  title: 'Broadcasts',
  itemTitle: 'Broadcast',
  subtitle: 'Read or replay what you missed',
  managerSubtitle: 'Type it, and residents hear it read aloud',
  consoleDescription: 'Text that is read aloud',
  emptyTitle: 'No broadcasts yet',
  emptyMessage: 'Announcements from the office are kept here.',
  create: 'New broadcast',
  text: 'Announcement',
  textPlaceholder: 'Write in Korean, the language of the voice.',
  length: '{{used}} / {{limit}} characters',
  schedule: 'Send later',
  scheduleHint: 'It goes out at the time you choose',
  send: 'Send broadcast',
  confirmTitle: 'Broadcast now?',
  confirm: 'Send now',
  retry: 'Retry',
  reuse: 'Reuse this text',
  deleteTitle: 'Delete this broadcast?',
  deleteSentMessage: "It disappears from residents' history and inboxes. This cannot be undone.",
  deleteUnsentMessage: 'It will not be sent.',
  preview: {
    title: 'Preview',
    placeholder: 'The notification that residents get appears here',
    listen: 'Preview the voice',
  },
  player: {
    play: 'Play',
    pause: 'Pause',
    rewind: 'Back 5 seconds',
    position: 'Playback position',
    failed: 'The audio could not be loaded',
  },
  states: {
    scheduled: {
      label: 'Scheduled',
      description: 'It will be read aloud and sent at its time',
    },
    draft: {
      label: 'Draft',
      description: 'The voice starts in a moment',
    },
    synthesising: {
      label: 'Synthesising',
      description: 'It is sent even if you leave this screen',
    },
    sent: {
      label: 'Sent',
      description: "It has reached the residents' inboxes",
    },
    synthesisFailed: {
      label: 'Failed',
      description: 'The voice could not be made, so nobody has it yet',
    },
    pushFailed: {
      label: 'Failed',
      description: 'It is in the inboxes, but the push failed. A retry notifies nobody twice.',
    },
  },
  errors: {
    broadcast_not_speakable: 'Add words that can be read aloud',
    speech_unavailable: 'The voice is unavailable. Please try again shortly.',
    broadcast_not_failed: 'This broadcast is already on its way',
    broadcast_in_progress: 'It cannot be deleted while it is being sent',
  },
  auditActions: {
    broadcast_created: 'Created a broadcast',
    broadcast_retried: 'Retried a broadcast',
    broadcast_deleted: 'Deleted a broadcast',
  },
} satisfies Translation<typeof ko>;
