import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { LIMITS_BY_ATTACHMENT_KIND } from '../../domain/attachments/limits';
import { AppError } from '../../domain/errors';
import { useServices } from '../context/ServicesContext';
import { selectAttachmentsOf } from '../store/booksSelectors';

/** The state of an AttachmentsField. Nothing is stored until the form saves `await getEdits()`. */
export const useAttachmentEditor = ({ ownerId, kind }) => {
  const { attachments } = useServices();
  const storedAttachments = useSelector((state) => selectAttachmentsOf(state, ownerId));
  const [edits, setEdits] = useState({ added: [], removed: [] });
  const [refusals, setRefusals] = useState([]);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [isPreparing, setIsPreparing] = useState(false);
  // Save can be tapped while a photo is still being shrunk. It must wait for it and include it.
  const preparationRef = useRef(null);
  const editsRef = useRef(edits);

  const { maxCount } = LIMITS_BY_ATTACHMENT_KIND[kind];
  const editedIds = [...edits.added, ...edits.removed].map(({ id }) => id);
  const items = [
    ...storedAttachments.filter((stored) => stored.kind === kind && !editedIds.includes(stored.id)),
    ...edits.added,
  ];

  const updateEdits = (changes) => {
    editsRef.current = { ...editsRef.current, ...changes };
    setEdits(editsRef.current);
  };

  /** Resolves to true if every file was accepted. */
  const addDrafts = async (pickedFiles) => {
    setIsPreparing(true);
    setRefusals([]);
    let itemCount = items.length;
    for (const pickedFile of pickedFiles) {
      try {
        if (itemCount >= maxCount) throw new AppError('tooManyFiles', { maxCount });
        const draft = await attachments.createDraft(pickedFile, kind);
        updateEdits({ added: [...editsRef.current.added, draft] });
        itemCount += 1;
      } catch (error) {
        setRefusals((earlier) => [...earlier, { name: pickedFile.name, error }]);
      }
    }
    setIsPreparing(false);
    return itemCount === items.length + pickedFiles.length;
  };

  const pickFiles = async (source) => {
    try {
      return await attachments.pickFiles({ source, kind, maxCount: maxCount - items.length });
    } catch (error) {
      if (error.code !== 'cameraDenied') throw error;
      setIsCameraDenied(true);
      return pickFiles('files');
    }
  };

  return {
    items,
    maxCount,
    refusals,
    isCameraDenied,
    isPreparing,
    hasChanges: isPreparing || editedIds.length > 0,

    addFrom: async (source) => {
      const pickedFiles = await pickFiles(source);
      preparationRef.current = addDrafts(pickedFiles);
      await preparationRef.current;
      preparationRef.current = null;
    },

    removeItem: (item) =>
      edits.added.includes(item)
        ? updateEdits({ added: editsRef.current.added.filter((draft) => draft !== item) })
        : updateEdits({ removed: [...editsRef.current.removed, item] }),

    getEdits: async () => {
      // Saving closes the form, which would hide a refusal that the user has not seen yet.
      if (preparationRef.current && !(await preparationRef.current))
        throw new AppError('fileRefused');
      return editsRef.current;
    },
  };
};
