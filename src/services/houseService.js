export const createHouseService = ({ sync, server }) => ({
  createHouse: (house) => server.call('createHouse', house, ['accounts', 'houses']),

  updateHouse: (house) => sync.commit([{ collection: 'houses', record: house }]),

  deleteHouse: async (houseId) => {
    await server.call('deleteHouse', { houseId }, ['accounts']);
    const { outbox, discardEntries } = sync.getEngine();
    await discardEntries(outbox.getEntries().filter((entry) => entry.houseId === houseId));
  },
});
