import { UserFacingError } from '../errors';

const ERROR_MESSAGES = {
  'no-text': 'This PDF has no readable text',
  corrupt: 'This PDF is damaged and cannot be opened. Try saving or downloading it again.',
  password: 'This PDF is protected by a password. Save a copy without one and import that.',
  stopped: 'This PDF could not be read to the end. Try a copy with fewer pages.',
};

/** `cause` is a key of ERROR_MESSAGES. */
export const createPdfError = (cause) => new UserFacingError(`pdf-${cause}`, ERROR_MESSAGES[cause]);
