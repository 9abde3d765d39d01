import { textLength } from './text.js';

// firestore.rules states the same ranges.
export const RATINGS = [1, 2, 3, 4, 5];
export const MAX_COMMENT_LENGTH = 500;

export const feedbackFaults = ({ rating, comment }) => ({
  ...(!RATINGS.includes(rating) && { rating: 'ratingMissing' }),
  ...(textLength(comment) > MAX_COMMENT_LENGTH && {
    comment: 'commentTooLong',
  }),
});
