import { closeDevices, openDevice } from '../support/device.js';
import { createLandlord } from '../support/emulator.js';
import { describeMediaStore } from '../support/mediaStoreContract.js';

afterEach(closeDevices);

describeMediaStore('the MediaStore on Firestore', async () => {
  const landlord = await createLandlord();
  const { adapters } = await openDevice(landlord);
  return { mediaStore: adapters.mediaStore, houseId: landlord.houseId };
});
