import { createLocalMediaStore } from '../../dev/app/localMediaStore.js';
import { HOUSE_ID } from '../support/books.js';
import { resetFileSystem } from '../support/doubles/expoFileSystem.js';
import { describeMediaStore } from '../support/mediaStoreContract.js';

beforeEach(resetFileSystem);

describeMediaStore('the local MediaStore', () => ({
  mediaStore: createLocalMediaStore(),
  houseId: HOUSE_ID,
}));
