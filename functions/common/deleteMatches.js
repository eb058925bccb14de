const PAGE_SIZE = 500;

// Deleted documents count towards Firestore's 10 MiB limit on a commit, and a chunk is almost 1 MiB.
const BATCH_SIZE_BY_COLLECTION = { fileChunks: 8 };

/** Removes every document of `query` permanently. */
export const deleteMatches = async (query) => {
  const page = await query.select().limit(PAGE_SIZE).get();
  const references = page.docs.map((snapshot) => snapshot.ref);
  while (references.length > 0) {
    const batchSize = BATCH_SIZE_BY_COLLECTION[references[0].parent.id] ?? PAGE_SIZE;
    const batch = query.firestore.batch();
    references.splice(0, batchSize).forEach((reference) => batch.delete(reference));
    await batch.commit();
  }
  if (page.size === PAGE_SIZE) await deleteMatches(query);
};
