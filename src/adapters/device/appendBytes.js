/** Appends `bytes` to an existing File. On Android a full disk can truncate a write silently. */
export const appendBytes = (file, bytes) => {
  const expectedSize = file.size + bytes.length;
  file.write(bytes, { append: true });
  if (file.size !== expectedSize)
    throw new Error(`Incomplete write: size is ${file.size}, expected ${expectedSize}`);
};
