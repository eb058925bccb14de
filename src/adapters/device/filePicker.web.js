import { AppError } from '../../../domain/errors';

// Browsers that cannot display HEIC do not count it as image/*.
const IMAGE_TYPES = 'image/*,.heic,.heif';

// expo-document-picker cannot set `capture`, which opens the camera in a phone's browser.
const openFileInput = ({ accept, multiple = false, capture }) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
      hidden: true,
    });
    if (capture) input.setAttribute('capture', capture);
    const finish = () => {
      resolve([...input.files].map((file) => ({ name: file.name, file })));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no event to a detached input.
    document.body.append(input);
    input.click();
  });

export const filePicker = {
  takePhoto: async () => {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state === 'denied') throw new AppError('cameraDenied');
    return openFileInput({ accept: 'image/*', capture: 'environment' });
  },

  pickImages: () => openFileInput({ accept: IMAGE_TYPES, multiple: true }),

  pickFiles: ({ mimeTypes = [], isMultiple = false } = {}) =>
    openFileInput({
      accept: mimeTypes.join(',').replace('image/*', IMAGE_TYPES),
      multiple: isMultiple,
    }),
};
