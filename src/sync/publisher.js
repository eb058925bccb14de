/**
 * Merges the changes of one task into one call of `publish(collections)`. Confirming a write changes
 * both the cache and the outbox, and each call rebuilds lists of up to 20,000 records.
 */
export const createPublisher = (publish) => {
  const changedCollections = new Set();
  let timer = null;

  const publishNow = (newCollections = []) => {
    clearTimeout(timer);
    timer = null;
    const collections = [...new Set([...changedCollections, ...newCollections])];
    changedCollections.clear();
    publish(collections);
  };

  const schedulePublish = (collections) => {
    collections.forEach((collection) => changedCollections.add(collection));
    timer ??= setTimeout(publishNow);
  };

  return { schedulePublish, publishNow };
};
