import type ko from '../ko/board';
import type { Translation } from '../translation';

export default {
  title: 'Board',
  create: 'New post',
  edit: 'Edit post',
  publish: 'Post',
  published: 'Posted',
  searchPlaceholder: 'Search posts',
  emptyTitle: 'No posts yet',
  emptyMessage: 'Be the first to share something with your neighbours.',
  topics: {
    general: 'General',
    question: 'Question',
    news: 'News',
    lostAndFound: 'Lost and found',
  },
  fields: {
    topic: 'Topic',
    text: 'Text',
    textPlaceholder: 'What would you like to share or ask?',
  },
  likes: 'Likes {{total}}',
  comments: 'Comments {{total}}',
  postMenu: 'Post options',
  commentMenu: 'Comment options',
  commentPlaceholder: 'Write a comment',
  editComment: 'Edit comment',
  noComments: 'No comments yet',
  noCommentsHint: 'Start the conversation below.',
  hiddenNotice: 'This post is hidden from neighbours after reports. The office is reviewing it.',
} satisfies Translation<typeof ko>;
