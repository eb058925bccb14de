export const fileReader = {
  readBytes: async ({ file }, offset, length) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
};
