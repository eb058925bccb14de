import { AppError } from '../errors.js';
import { backupBooksSchema } from '../schemas/backup.js';

export const BOOKS_FILE_NAME = 'books.json';

/** Returns the validated books, or throws `errorCode` with the path of the first invalid `field`. */
export const parseBackupBooks = (books, errorCode) => {
  const { data, error } = backupBooksSchema.safeParse(books);
  if (!error) return data;
  throw new AppError(errorCode, { field: error.issues[0].path.join('.') }, { cause: error });
};
